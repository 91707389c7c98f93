export { boundNotice, describeFile } from './describeFile';
export { DISCLAIMER } from './disclaimer';
export { exportName } from './exportName';
export { findingsCsv } from './findingsCsv';
export { inventoryCsv } from './inventoryCsv';
export { reportHtml } from './reportHtml';
