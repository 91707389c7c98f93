import { KeyValue, Panel } from '@/components';
import { describeSurvey, type Survey } from '@/src/libs/geometry';

import { FoldHistogram } from './FoldHistogram';

export function SurveyCard({ survey }: { survey: Survey }) {
  const fold = survey.numbering?.fold;
  const { inline, crossline } = survey.possiblyUnassigned;
  const doubt = 'The line numbers are possibly unassigned: revision 0 leaves their bytes free.';
  return (
    <Panel label="Survey" note={survey.numbering && (inline || crossline) ? doubt : undefined}>
      {describeSurvey(survey).map((row) => (
        <KeyValue key={row.label} {...row} />
      ))}
      {fold && fold.min < fold.max && <FoldHistogram fold={fold} />}
    </Panel>
  );
}
