import { DisplayScreen } from '@/src/components/display';
import { DisplayExport } from '@/src/components/report';

// Joined here, because the report already depends on the display.
export default function Display() {
  return <DisplayScreen headerAction={(file, capture) => <DisplayExport file={file} capture={capture} />} />;
}
