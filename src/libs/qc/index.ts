export { analyse, type AnalysedSegy, type Analysis, ANALYSIS_VERSION } from './analyse';
export { countAffected } from './countAffected';
export {
  CHECK_TITLES,
  type CheckId,
  type Finding,
  type QcStatus,
  qcStatusOf,
  type Severity,
  SEVERITY_NAMES,
  statusLabel,
} from './Finding';
