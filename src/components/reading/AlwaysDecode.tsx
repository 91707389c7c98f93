import type { ReactNode } from 'react';

import { Row, Toggle } from '@/components';
import { FailureNotice, useChangeSettings, useSettings } from '@/src/components/shared';

/** The setting that decodes every later import, beside `children`. */
export function AlwaysDecode({ children }: { children: ReactNode }) {
  const { alwaysDecode } = useSettings();
  const { change, failure } = useChangeSettings();
  return (
    <>
      <Row>
        {children}
        <Toggle label="Always do this" value={alwaysDecode} onChange={(on) => change({ alwaysDecode: on })} />
      </Row>
      <FailureNotice error={failure} />
    </>
  );
}
