import Printer from 'lucide-react-native/icons/printer';
import { useSelector } from 'react-redux';

import { Button, IconButton, Notice, ProgressBar, Row } from '@/components';
import { useOutputAction } from '@/src/components/report';
import { SelectionActions } from '@/src/components/selection';
import { useServices, workSlice } from '@/src/components/shared';
import type { FileRecord } from '@/src/libs/db';
import { deliveryHtml } from '@/src/libs/delivery';
import { countOf } from '@/src/utils/formatNumber';
import { createJob } from '@/src/utils/job';

import type { MappedDelivery } from './useDelivery';

interface Props {
  records: FileRecord[];
  shown: MappedDelivery;
  /** A file has changed, and `shown` is about to follow. */
  isStale: boolean;
}

export const stemOf = ({ delivery }: MappedDelivery): string =>
  `Delivery of ${countOf(delivery.rows.length, 'file')}`;

/** Paused and failed work is not waited for. The report names those files. */
function useCountBeingChecked(records: FileRecord[]): number {
  return useSelector((state: Parameters<typeof workSlice.selectSlice>[0]) => {
    const work = workSlice.selectSlice(state);
    return records.filter(
      ({ id, isFinished }) => !isFinished && work[id]?.step !== 'paused' && work[id]?.step !== 'failed',
    ).length;
  });
}

export function DeliveryFooter({ records, shown, isStale }: Props) {
  const { library, platform } = useServices();
  const { running, outcome, run, share } = useOutputAction();
  const left = useCountBeingChecked(records);
  const html = (): Promise<string> =>
    deliveryHtml(shown.delivery, shown.map, new Date().toISOString(), createJob());
  const isBusy = !!running || (isStale && left === 0);

  return (
    <>
      {outcome && <Notice {...outcome} />}
      {left > 0 && (
        <ProgressBar
          label={`Checking samples: ${countOf(left, 'file')} to go`}
          fraction={1 - left / records.length}
        />
      )}
      <Row>
        <SelectionActions files={records} />
        <Button
          grow
          variant={left > 0 ? 'secondary' : 'primary'}
          label={left > 0 ? 'Share without waiting' : 'Share report'}
          busy={isBusy}
          onPress={() => share(async () => library.saveJointReport(`${stemOf(shown)} report`, await html()))}
        />
        {platform.openPrintDialog && (
          <IconButton
            icon={Printer}
            label="Print or save as PDF"
            disabled={isBusy}
            onPress={() => run('Print', async () => void platform.openPrintDialog?.(await html()))}
          />
        )}
      </Row>
    </>
  );
}
