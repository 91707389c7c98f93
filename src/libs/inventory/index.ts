export { columnTexts } from './columnTexts';
export { hasRecords, listRecords, type Records } from './listRecords';
export { everyTrace, filterTraces, type TraceList } from './TraceList';
export { type Field, type KindFields, kindFields } from './kindFields';
export { readRows, roundRms, type RowColumn, type Rows } from './readRows';
