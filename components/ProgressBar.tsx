import { View } from 'react-native';
import { FieldLabel } from './FieldLabel';
import { makeStyles, space } from './theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.floor(100 * Math.min(1, Math.max(0, fraction || 0)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <FieldLabel label={label} value={String(percent)} unit="%" />
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { gap: space.sm },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.rule, overflow: 'hidden' },
  done: { height: '100%', backgroundColor: colors.accent },
}));
