export {
  attentionBadge,
  type ColumnName,
  COLUMNS,
  type DeliveredFile,
  type Delivery,
  deliveryOf,
  type DeliveryRow,
  markedCell,
} from './Delivery';
export { deliveryCsv } from './deliveryCsv';
export { deliveryHtml, DIFFERS_KEY } from './deliveryHtml';
export { deliveryMap } from './deliveryMap';
export { factsOf, type FileFacts } from './FileFacts';
