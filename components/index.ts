export { Button } from './Button';
export { CancelButton } from './CancelButton';
export { ConfirmDialog } from './ConfirmDialog';
export { DataTable, type DataTableHandle } from './DataTable';
export type { Column } from './DataTableRow';
export { useDoubleTapGuard } from './doubleTap';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { KeyValue } from './KeyValue';
export { ListRow } from './ListRow';
export { Notice } from './Notice';
export { NumberField } from './NumberField';
export { Panel } from './Panel';
export { ProgressBar } from './ProgressBar';
export { Row } from './Row';
export { Screen } from './Screen';
export { SegmentedControl } from './SegmentedControl';
export { Sheet, SheetFrame } from './Sheet';
export { Slider } from './Slider';
export { EmptyState, ErrorState, LoadingState } from './states';
export { StatusBadge } from './StatusBadge';
export { TapLayer } from './TapLayer';
export { Text } from './Text';
export { TextField } from './TextField';
export {
  fonts,
  makeStyles,
  monoAdvance,
  radius,
  readingWidth,
  space,
  themes,
  touchTarget,
  typography,
  useTheme,
} from './theme';
export type { ColorName, Colors, Theme } from './theme';
export { ToastProvider, useToast } from './Toast';
export { Toggle } from './Toggle';
export { tones, type Tone } from './tones';
export { Touchable } from './Touchable';
export { useBackButton } from './useBackButton';
export { useWheel } from './useWheel';
