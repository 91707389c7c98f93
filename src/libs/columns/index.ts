export * from './Columns';
export * from './columnStore';
export { isUniform, pickByValue, runEnd } from './constantColumns';
