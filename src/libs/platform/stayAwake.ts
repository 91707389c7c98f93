import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export async function stayAwake<T>(work: () => Promise<T>): Promise<T> {
  // The screen stays on while any tag is held. A system that refuses, as in battery saving, must not stop the work.
  const tag = randomUUID();
  const held = activateKeepAwakeAsync(tag).catch(() => {});
  try {
    return await work();
  } finally {
    held.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }
}
