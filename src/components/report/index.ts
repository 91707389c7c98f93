export { FindingsExport, InventoryExport } from './fileExports';
export { ReportScreen } from './ReportScreen';
export { DisplayExport } from './DisplayExport';
export { useOutputAction } from './useOutputAction';
export { ExportButton } from './ExportButton';
