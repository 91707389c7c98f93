import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Provider } from 'react-redux';

import { ServicesContext, workSlice } from '@/src/components/shared';
import { LibraryError } from '@/src/libs/library';

import { FileWork, WorkLine } from '.';
import { describeTimeLeft } from './describeWork';

const RUNNING = { step: 'running', activity: 'Reading samples', fraction: 0.42, secondsLeft: 130 };

const fileOf = (traceCount, wholeFile = false) => ({
  record: { id: 'a', isFinished: false, options: { wholeFile } },
  segy: { layout: { traceCount } },
  analysis: { survey: { isPartial: traceCount > 250_000 } },
});

async function show(children) {
  const store = configureStore({ reducer: { work: workSlice.reducer }, middleware: () => [] });
  const library = { setPaused: jest.fn(), setReadOptions: jest.fn() };
  await render(
    <ServicesContext value={{ library }}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>,
  );
  const report = (work) => act(() => store.dispatch(workSlice.actions.workReported({ id: 'a', work })));
  return { library, report };
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('work can be paused, resumed and tried again, and leaves nothing when it is done', async () => {
  const { library, report } = await show(<FileWork file={fileOf(1000)} />);
  await report({ step: 'waiting', fraction: null });
  expect(screen.getByText('Waiting to be checked')).toBeTruthy();
  await report(RUNNING);
  expect(screen.getByRole('progressbar', { name: 'Reading samples', value: { now: 42 } })).toBeTruthy();
  expect(screen.getByText('About 2 min left')).toBeTruthy();
  await press('Pause');
  await report({ step: 'paused', fraction: 0.42 });
  await press('Resume');
  await report({ step: 'failed', failure: { title: 'Checking stopped', reason: 'The device is full.' } });
  expect(screen.getByText('The device is full.')).toBeTruthy();
  await press('Try again');
  expect(library.setPaused.mock.calls.map(([, isPaused]) => isPaused)).toEqual([true, false, false]);
  await report(null);
  expect(screen.queryByRole('button')).toBeNull();
});

test('one tap asks for the whole file, and a refusal is shown', async () => {
  const { library } = await show(<FileWork file={fileOf(1e6)} />);
  library.setReadOptions.mockRejectedValue(
    new LibraryError({ title: 'Not enough space', reason: 'Make room.' }),
  );
  await press('Check the whole file');
  expect(library.setReadOptions).toHaveBeenCalledWith('a', { wholeFile: true }, expect.anything());
  expect(await screen.findByText('Not enough space')).toBeTruthy();
});

test('beyond the limit there is no tap, and the limit is given', async () => {
  await show(<FileWork file={fileOf(25_000_001)} />);
  expect(screen.getByText(/The limit is 25,000,000 traces/)).toBeTruthy();
  expect(screen.queryByRole('button')).toBeNull();
});

test('progress redraws only the row of its own file', async () => {
  const drawn = [];
  const { report } = await show(
    ['a', 'b'].map((id) => (
      <Profiler key={id} id={id} onRender={() => drawn.push(id)}>
        <WorkLine file={{ id }} />
      </Profiler>
    )),
  );
  drawn.length = 0;
  await report(RUNNING);
  expect(drawn).toEqual(['a']);
});

test.each([
  [0.2, 'About 5 s left'],
  [41, 'About 45 s left'],
  [55, 'About 1 min left'],
  [9000, 'About 2.5 h left'],
])('%d seconds are "%s"', (seconds, words) => expect(describeTimeLeft(seconds)).toBe(words));
