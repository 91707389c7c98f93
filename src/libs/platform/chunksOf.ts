import type { FileContent } from './types';

export async function* chunksOf(content: FileContent): AsyncGenerator<Uint8Array> {
  const encoder = new TextEncoder();
  const parts = typeof content === 'string' || ArrayBuffer.isView(content) ? [content] : content;
  for await (const part of parts) yield typeof part === 'string' ? encoder.encode(part) : part;
}
