export { HeaderRangesScreen as default } from '@/src/components/headers';
