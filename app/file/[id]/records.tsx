export { RecordsScreen as default } from '@/src/components/inventory';
