export { ByteMappingSheet as default } from '@/src/components/inventory';
