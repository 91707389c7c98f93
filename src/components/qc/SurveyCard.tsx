import { StyleSheet, View } from 'react-native';

import { KeyValue, Panel, space } from '@/components';
import { ChartView } from '@/src/components/plot';
import { describeSurvey, type Survey } from '@/src/libs/geometry';
import { foldChart } from '@/src/libs/plot';

export function SurveyCard({ survey }: { survey: Survey }) {
  const fold = survey.numbering?.fold;
  const { inline, crossline } = survey.possiblyUnassigned;
  const doubt = 'The line numbers are possibly unassigned: revision 0 leaves their bytes free.';
  return (
    <Panel label="Survey" note={survey.numbering && (inline || crossline) ? doubt : undefined}>
      {describeSurvey(survey).map((row) => (
        <KeyValue key={row.label} {...row} />
      ))}
      {fold && fold.min < fold.max && (
        <View style={styles.chart}>
          <ChartView chart={foldChart(fold)} height={150} />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ chart: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
