import { fillDraft, readDraft } from '.';

const typed = (texts, verticalUnit = 'ms') => ({ texts, verticalUnit });

test('numbers are read as people type them, and blank fields are left out', () => {
  const draft = typed({
    inlines: ['1 000', '1,099'],
    crosslines: ['', ' '],
    sampleIntervalUs: ['0,25'],
    corner2Position: ['452 000.5', '−12'],
  });
  expect(readDraft(draft)).toEqual({
    problems: {},
    expected: {
      inlines: [1000, 1099],
      sampleIntervalUs: 250,
      corners: [{ position: [452_000.5, -12] }],
      verticalUnit: 'ms',
    },
  });
});

test.each([
  [{ inlines: ['100', ''] }, { inlines: [undefined, 'Enter this too.'] }],
  [{ corner0Cell: ['1', '2'] }, { corner0Position: ['Enter this too.', 'Enter this too.'] }],
  [{ formatCode: ['13'] }, { formatCode: ['SEG-Y has no such format.'] }],
  [{ azimuthDeg: ['-'] }, { azimuthDeg: ['Enter a number.'] }],
  [{ inlineStep: ['0'] }, { inlineStep: ['Enter 1 or more.'] }],
])('%j is refused, not dropped', (texts, problems) => {
  expect(readDraft(typed(texts)).problems).toEqual(problems);
});

test('filling keeps all that was typed', () => {
  const draft = typed({ inlines: ['7', ''], corner1Position: ['1', '2'] });
  const source = {
    inlines: [1, 2],
    inlineStep: -2,
    sampleIntervalUs: 5000,
    verticalUnit: 'm',
    corners: [{ position: [3, 4] }],
  };
  expect(fillDraft(draft, source)).toEqual({
    filled: 2,
    draft: typed({ ...draft.texts, inlineStep: ['2'], sampleIntervalUs: ['5'] }, 'm'),
  });
});

test('filling never mixes times with depths', () => {
  const draft = typed({ sampleIntervalUs: ['5'] }, 'm');
  expect(fillDraft(draft, { recordLengthMs: 4000 })).toEqual({ filled: 0, draft });
});
