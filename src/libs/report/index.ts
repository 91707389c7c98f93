export { boundNotice, describeFile } from './describeFile';
export { DISCLAIMER } from './disclaimer';
export { exportName } from './exportName';
export { findingsCsv } from './findingsCsv';
export { inventoryCsv } from './inventoryCsv';
export { type Markup, markup } from './markup';
export { longSection, page, remark } from './page';
export { reportHtml } from './reportHtml';
export { statusBadge, valueTable } from './reportTables';
