export { CHECKS, findCheck } from './checks';
export { listSome } from './describePlaces';
export {
  countAffected,
  type Finding,
  isRaised,
  type QcStatus,
  qcStatusOf,
  type Severity,
  SEVERITY_NAMES,
} from './Finding';
export { checkFile, checkTraces, notChecked, sortFindings } from './runChecks';
export { COLUMN_TITLES, measuredTraces, type TraceColumn } from './traceColumns';
