import { SliceScreen } from '@/src/components/display';
import { DisplayExport } from '@/src/components/report';

export default function Slice() {
  return <SliceScreen headerAction={(file, capture) => <DisplayExport file={file} capture={capture} />} />;
}
