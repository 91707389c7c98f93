// Requires the reader and the checks to give on Hermes, the phones' engine, what they give on Node.
// npm run check:hermes -- [FOLDER...] adds the files of those folders to the generated ones.
import { deepStrictEqual } from 'node:assert';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DELIVERIES } from '@/src/libs/analysis/testing/deliveries';

import { runOnHermes } from '../runOnHermes';
import { describeBytes } from './describeBytes';

async function main() {
  const paths = ['assets/samples', ...process.argv.slice(2)].flatMap((folder) =>
    readdirSync(folder).map((name) => join(folder, name)),
  );
  const files = [...Object.entries(DELIVERIES), ...paths.map((path) => [path, readFileSync(path)] as const)];
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  const FILES = files.map(([, bytes]) => Buffer.from(bytes).toString('latin1'));
  const lines = runOnHermes(join(__dirname, 'hermesMain.ts'), { FILES }, folder).split('\n');
  rmSync(folder, { recursive: true });

  let failed = 0;
  for (const [at, [name, bytes]] of files.entries()) {
    try {
      deepStrictEqual(
        JSON.parse(lines[at] || 'null'),
        JSON.parse(await describeBytes(new Uint8Array(bytes))),
      );
    } catch (error) {
      failed++;
      console.log(`${name} (+ Hermes, - Node)\n${error.message.slice(0, 2000)}`);
    }
  }
  console.log(`hermes: ${files.length - failed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

main();
