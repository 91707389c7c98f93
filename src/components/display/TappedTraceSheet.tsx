import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton, KeyValue, makeStyles, radius, Row, space, Text, useBackButton } from '@/components';
import { TraceHeaderSheet } from '@/src/components/headers';
import type { OpenedFile } from '@/src/components/shared';
import { describeLine } from '@/src/libs/display';
import { VERTICAL_UNITS } from '@/src/libs/segy';
import { formatCount, formatMeasure } from '@/src/utils/formatNumber';
import type { TappedTrace } from './useTraceMark';

interface Props {
  file: OpenedFile;
  tapped: TappedTrace;
  onClose(): void;
}

const PULL = 16;

/** A 32-bit float has seven good figures; an integer keeps all of its own. */
const formatStored = (value: number): string =>
  String(Number.isSafeInteger(value) ? value : Number(value.toPrecision(7)));

function readingsOf({ sample, timeUnit, isDifference }: TappedTrace): { label: string; value: string }[] {
  if (!sample) return [{ label: 'Sample', value: 'None at this time' }];
  return [
    timeUnit === 'sample'
      ? { label: 'Sample', value: formatCount(sample.index + 1) }
      : { label: VERTICAL_UNITS[timeUnit].quantity, value: `${formatMeasure(sample.time, 4)} ${timeUnit}` },
    { label: isDifference ? 'A − B' : 'Amplitude', value: formatStored(sample.amplitude) },
  ];
}

/** The sample under the finger, low over the bar so that the section stays in view. It pulls up to the trace's header. */
export function TappedTraceSheet({ file, tapped, onClose }: Props) {
  const styles = useStyles();
  const [showsHeader, setShowsHeader] = useState(false);
  useBackButton(onClose);
  const pull = usePanGesture({
    activeOffsetY: [-PULL, PULL],
    onDeactivate: ({ translationY }) => {
      if (translationY < 0) scheduleOnRN(setShowsHeader, true);
      else scheduleOnRN(onClose);
    },
  });

  const { sample, timeUnit } = tapped;
  const readings = readingsOf(tapped);
  if (showsHeader) {
    return (
      <TraceHeaderSheet inDisplay {...{ file, onClose }} trace={tapped.trace}>
        {readings.map((reading) => (
          <KeyValue key={reading.label} {...reading} />
        ))}
        {sample && timeUnit !== 'sample' && <KeyValue label="Sample" value={formatCount(sample.index + 1)} />}
      </TraceHeaderSheet>
    );
  }
  return (
    <GestureDetector gesture={pull}>
      <View collapsable={false} testID="tapped" style={styles.sheet}>
        <View style={styles.grip} />
        <Row gap="xs">
          <View style={styles.fill}>
            <Row wrap style={styles.readings}>
              <Text
                role="heading"
                variant="strong"
              >{`Trace ${formatCount(tapped.trace + 1)}${tapped.isDifference ? ' of A' : ''}`}</Text>
              {tapped.line && (
                <Text variant="caption" color="inkMuted">
                  {describeLine(tapped.line)}
                </Text>
              )}
            </Row>
            <Row wrap style={styles.readings}>
              {readings.map(({ label, value }) => (
                <Text key={label} variant="caption" color="inkMuted">
                  {`${label} `}
                  <Text variant="monoSmall">{value}</Text>
                </Text>
              ))}
            </Row>
          </View>
          <IconButton icon={ChevronUp} label="Show the trace header" onPress={() => setShowsHeader(true)} />
          <IconButton icon={X} label="Close" color="inkMuted" onPress={onClose} />
        </Row>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  grip: { alignSelf: 'center', width: 36, height: 4, borderRadius: radius, backgroundColor: colors.rule },
  fill: { flex: 1 },
  readings: { columnGap: space.md, rowGap: 0 },
}));
