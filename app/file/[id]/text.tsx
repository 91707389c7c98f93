export { TextHeaderScreen as default } from '@/src/components/headers';
