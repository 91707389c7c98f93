import { againstAccepting, decisionOn, describeDecision } from '.';

const SIGNED = { choice: 'accept', reviewer: 'Night shift', decidedAt: '2027-01-06T12:00:00Z' };

function fileWith(summary = {}, rest = {}) {
  const sound = {
    traceCount: 48,
    qcStatus: 'pass',
    coverage: { headers: 48, samples: 48 },
    findingsKey: 'a',
  };
  return { summary: { ...sound, ...summary }, isPending: false, isFinished: true, decision: null, ...rest };
}
const decided = (file, choice = 'accept') => ({ ...file, decision: decisionOn(file, { ...SIGNED, choice }) });
const [failing, partial] = [{ qcStatus: 'fail' }, { coverage: { headers: 48, samples: 0 } }];

test('names the choice, the reviewer and the date', () => {
  expect(describeDecision(fileWith())).toBeNull();
  expect(describeDecision(decided(fileWith(failing), 'reject'))).toEqual({
    tone: 'fail',
    label: 'Rejected',
    signature: 'Rejected by Night shift on 6 Jan 2027',
    caution: null,
  });
});

test.each([
  [{ qcStatus: 'warn' }, null],
  [failing, 'Accepted although this file fails QC.'],
  [partial, 'Accepted although this file is only partly checked.'],
  [{ ...failing, ...partial }, 'Accepted although this file fails QC and is only partly checked.'],
])('says what an acceptance was in spite of: %j', (summary, caution) => {
  expect(describeDecision(decided(fileWith(summary))).caution).toBe(caution);
});

test('counts the files that speak against accepting many', () => {
  expect(againstAccepting([fileWith(), fileWith()])).toBeNull();
  expect(againstAccepting([failing, failing, partial, {}].map((summary) => fileWith(summary)))).toBe(
    '2 of the 4 files fail QC and 1 of the 4 files is only partly checked',
  );
});

test('does not say that findings have changed while they may still come back', () => {
  const { decision } = decided(fileWith());
  const rebuilding = fileWith({ ...partial, findingsKey: 'b' }, { decision, isFinished: false });
  expect(describeDecision(rebuilding)).toMatchObject({
    tone: 'neutral',
    label: 'Accepted before this check',
  });
});

test('a decision on a file that waits to be checked again comes before whatever is then found', () => {
  const { decision } = decided(fileWith({}, { isPending: true, isFinished: false }));
  expect(describeDecision(fileWith({}, { decision })).caution).toBe(
    'This decision came before the present findings. QC then read “Pending”.',
  );
});
