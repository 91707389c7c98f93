import { router } from 'expo-router';
import { useCallback } from 'react';
import { Button, Row, Text } from '@/components';
import { FailureNotice, type OpenedFile, useTask } from '@/src/components/shared';
import { describeLine, lineKeysOf, lineThrough } from '@/src/libs/display';
import type { Volume } from '@/src/libs/slice';

/** The ways from a tapped pixel to the two lines through its trace. */
export function TappedBin({ file, volume, pixel }: { file: OpenedFile; volume: Volume; pixel?: number }) {
  const trace: number | undefined = volume.traces[volume.pixels.indexOf(pixel ?? -1)];
  const { result: lines, failure } = useTask(
    useCallback(
      async () =>
        trace === undefined ? [] : Promise.all(lineKeysOf(file).map((key) => lineThrough(file, key, trace))),
      [file, trace],
    ),
  );
  if (failure) return <FailureNotice error={failure} />;
  return (
    // Always as high as its buttons, so that a tap does not move the map.
    <Row style={{ minHeight: 48 }}>
      {trace === undefined && (
        <Text variant="caption" color="inkMuted" style={{ flex: 1 }}>
          {pixel === undefined
            ? 'Tap the slice to go to that inline or crossline.'
            : 'This bin has no live trace.'}
        </Text>
      )}
      {lines?.map((line) => (
        <Button
          key={line.axis}
          grow
          variant="secondary"
          label={describeLine(line)}
          onPress={() =>
            router.navigate(`/file/${file.record.id}/display?trace=${trace}&line=${line.axis}:${line.number}`)
          }
        />
      ))}
    </Row>
  );
}
