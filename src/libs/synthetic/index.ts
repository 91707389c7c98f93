export { ibmWord } from './encodeSample';
export { binHeader, surveyBins } from './surveyGrid';
export { type SegySpec, writeFileHeader, writeSegy, writeTrace } from './writeSegy';
