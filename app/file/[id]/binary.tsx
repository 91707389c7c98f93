export { BinaryHeaderScreen as default } from '@/src/components/headers';
