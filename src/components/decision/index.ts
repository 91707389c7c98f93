export { DecisionBadge } from './DecisionBadge';
export { DecisionRow } from './DecisionRow';
export { DecisionSheet } from './DecisionSheet';
