export { ByteMappingSheet } from './ByteMappingSheet';
export { InventoryScreen } from './InventoryScreen';
export { MappingSuggestion } from './MappingSuggestion';
export { RecordsScreen } from './RecordsScreen';
