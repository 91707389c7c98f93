export { DisplayExport, FindingsExport, InventoryExport } from './fileExports';
export { ReportScreen } from './ReportScreen';
export { useOutputAction } from './useOutputAction';
