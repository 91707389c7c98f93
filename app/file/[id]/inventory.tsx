export { InventoryScreen as default } from '@/src/components/inventory';
