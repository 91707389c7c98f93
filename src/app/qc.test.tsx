import { act, configure, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { copiedFile } from '@/src/libs/platform/copiedFile';
import { binHeader, surveyBins, writeSegy } from '@/src/libs/synthetic';
import { memorySource } from '@/src/utils/byteSource';

import { startServices } from './startServices';

// The Library's swipeable rows lie under these screens, and cannot use the router's mock of Reanimated.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => ({
  __esModule: true,
  default: () => null,
}));

configure({ asyncUtilTimeout: 5000 });

let id;

beforeAll(async () => {
  const { services } = await startServices();
  const traces = surveyBins().map((bin) => ({ header: binHeader(bin) }));
  const bytes = writeSegy({ samplesPerTrace: 10, traces: [...traces, traces[10]] });
  const open = async () => ({ ...memorySource(bytes), async close() {} });
  const picked = copiedFile(services.platform.files, { name: 'twice.sgy', size: bytes.length, open });
  id = await services.library.importFile(picked, { signal: new AbortController().signal });
});

/** Jest lays nothing out, so every view that asks is told a phone's size. */
async function layOut() {
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 400 } } };
  const asking = screen.container.queryAll(({ props }) => props.onLayout);
  await act(() => asking.forEach(({ props }) => props.onLayout(event)));
}

const drawnText = (picture) =>
  picture.queryAll(({ props }) => props.content).map(({ props }) => props.content);

test('QC draws both plots, and a finding leads to its traces', async () => {
  await renderRouter('./app', { initialUrl: `/file/${id}/qc` });
  const finding = await screen.findByText('Duplicate inline/crossline');
  await waitFor(() => expect(screen.getAllByText('Duplicate')).toHaveLength(2));
  await layOut();
  expect(drawnText(await screen.findByLabelText('Map: Fold 1, 2, Duplicate'))).toContain('IL 105');
  expect(drawnText(await screen.findByLabelText(/^Inline\/crossline grid:/))).toContain('207');

  await fireEvent.press(finding);
  const rows = await screen.findAllByLabelText(/^Trace \d+, Inline 101, Crossline 202/);
  expect(rows.map(({ props }) => /\d+/.exec(props.accessibilityLabel)![0])).toEqual(['11', '49']);
});

test('the large map is drawn again when it is zoomed', async () => {
  await renderRouter('./app', { initialUrl: `/file/${id}/plot?kind=map` });
  await screen.findByText('Duplicate');
  await layOut();
  const scale = async () =>
    parseFloat(drawnText(await screen.findByLabelText(/^Map:/)).find((text) => /^\d/.test(text)));
  const fitted = await scale();
  await fireEvent.press(screen.getByLabelText('Zoom in'));
  await fireEvent.press(screen.getByLabelText('Zoom in'));
  expect(await scale()).toBeLessThan(fitted);
});
