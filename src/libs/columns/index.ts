export * from './Columns';
export * from './columnStore';
export { constantColumn, isUniform, pickByValue, runEnd } from './constantColumns';
