export { binHeader, type SurveyBin, surveyBins, type SurveyGrid } from './surveyGrid';
export {
  type HeaderValues,
  type SegySpec,
  type TraceSpec,
  writeFileHeader,
  writeSegy,
  writeTrace,
} from './writeSegy';
