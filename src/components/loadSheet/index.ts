export { ExpectedLinks } from './ExpectedLinks';
export { LoadSheetChooser } from './LoadSheetChooser';
export { LoadSheetPanel } from './LoadSheetPanel';
export { StatedValues } from './StatedValues';
export { StoredLoadSheets } from './StoredLoadSheets';
export { useStated } from './useStated';
