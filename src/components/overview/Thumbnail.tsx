import { useFocusEffect } from 'expo-router';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import { useCallback, useState } from 'react';
import { Image, View } from 'react-native';

import { Icon, makeStyles, radius } from '@/components';
import { snapshotSection } from '@/src/components/display';
import { type OpenedFile, useSettings } from '@/src/components/shared';
import { openingSettings } from '@/src/libs/display';
import { isDecoded } from '@/src/libs/segy';
import { createJob } from '@/src/utils/job';

const SIZE = { width: 112, height: 112 };
const MOST_TRACES = 600;
/** Lets the screen slide in first, and spares the work for a user who only passes through. */
const WAIT_MS = 400;

/** The first view of the section. It is drawn after the screen, and only while the screen is on top. */
export function Thumbnail({ file: latest }: { file: OpenedFile }) {
  const styles = useStyles();
  const { colorMap } = useSettings();
  // New findings leave the traces, and so the picture, as they were.
  const [file, setFile] = useState(latest);
  if (file.segy !== latest.segy) setFile(latest);
  const [drawn, setDrawn] = useState<{ of: OpenedFile; uri: string }>();
  const uri = drawn?.of === file ? drawn.uri : undefined;

  useFocusEffect(
    useCallback(() => {
      if (uri || !isDecoded(file.segy.layout)) return;
      const stop = new AbortController();
      async function draw(): Promise<void> {
        const job = createJob({ signal: stop.signal });
        const settings = await openingSettings([file], { mode: 'density', colorMap }, job);
        const options = { ...SIZE, isBare: true, job };
        const snapshot = await snapshotSection(file, { ...settings, traceWindow: MOST_TRACES }, options);
        if (snapshot) setDrawn({ of: file, uri: `data:image/png;base64,${snapshot.base64}` });
      }
      // The frame stays empty on a failure, which Display explains.
      const timer = setTimeout(() => draw().catch(() => {}), WAIT_MS);
      return () => {
        clearTimeout(timer);
        stop.abort();
      };
    }, [file, uri, colorMap]),
  );

  return (
    <View style={styles.frame}>
      {uri ? (
        <Image accessible accessibilityLabel="Thumbnail of the section" source={{ uri }} style={SIZE} />
      ) : (
        <Icon icon={AudioWaveform} size={28} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    ...SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.sunken,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius,
  },
}));
