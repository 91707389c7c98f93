export { memoryPlatform, type MemoryPlatform } from './memoryPlatform';
export { openMemoryDatabase, type MemoryDatabase } from './openMemoryDatabase';
