import { render, screen } from '@testing-library/react-native';

import { ReportPreview } from './ReportPreview';

test("the preview, like the print, ignores Android's font size", async () => {
  await render(<ReportPreview html="<p>Page</p>" />);
  expect(screen.getByLabelText('Report preview')).toHaveProp('textZoom', 100);
});
