// The entry of the bundle that Hermes runs. FILES is put in front of it, with a character for each byte.
import { describeBytes } from './describeBytes';

declare const FILES: string[];
declare function print(text: string): void;

async function main(): Promise<void> {
  for (const text of FILES) {
    const bytes = new Uint8Array(text.length);
    for (let at = 0; at < text.length; at++) bytes[at] = text.charCodeAt(at);
    print(await describeBytes(bytes));
  }
}

main().catch((error) => print(JSON.stringify({ crashed: error.stack })));
