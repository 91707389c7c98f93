export { SelectionActions } from './SelectionActions';
export { selected, selectionSlice, toggled, useSelection } from './selectionSlice';
