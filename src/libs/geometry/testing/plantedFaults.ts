// Each fault takes sound traces and the index of one. It gives the faulty traces, and for each check that must be
// raised the traces that it must list, or null for one that lists none. It gives nothing where it does not apply.

const changed = (traces, isHit, change) =>
  traces.map((trace) => (isHit(trace) ? { ...trace, ...change(trace) } : trace));
const indexesOf = (traces, isHit) => traces.flatMap((trace, index) => (isHit(trace) ? [index] : []));
const keyOf = (trace) => ['inline', 'shot', 'cdp', 'record'].find((key) => key in trace);

export const FAULTS = {
  'a repeated trace': (traces, at) => ({
    traces: [...traces.slice(0, at + 1), ...traces.slice(at)],
    raised: { duplicateIlXl: [at, at + 1] },
  }),

  'a lost trace': (traces, at) =>
    traces[at].inner && { traces: traces.filter((_, index) => index !== at), raised: { ilXlGaps: null } },

  'a dead trace': (traces, at) =>
    (traces[at].code ?? 1) === 1 && {
      traces: changed(
        traces,
        (trace) => trace === traces[at],
        () => ({ code: 2 }),
      ),
      raised: { deadTraces: [at] },
    },

  'a wild number': (traces, at, kind) => {
    const key = { shot: 'record' }[keyOf(traces[at])] ?? keyOf(traces[at]);
    const mistype = (trace) => ({ [key]: trace[key] + 700_000 });
    return (
      (traces[at].inner || kind === 'gathers') && {
        traces: changed(traces, (trace) => trace === traces[at], mistype),
        raised: { lineNumbers: [at], ...(kind !== 'gathers' && { ilXlGaps: null }) },
      }
    );
  },

  'a stray position': (traces, at) => {
    const key = keyOf(traces[at]);
    const isHit = (trace) => (key === 'inline' ? trace === traces[at] : trace[key] === traces[at][key]);
    const away = (point) => point && [point[0] + 9000, point[1] + 40_000];
    const move = ({ at, source, receiver }) => ({
      at: away(at),
      source: away(source),
      receiver: away(receiver),
    });
    return (
      (key !== 'cdp' || traces[at].at) &&
      (key === 'inline' || new Set(traces.map((trace) => trace[key])).size >= 8) && {
        traces: changed(traces, isHit, move),
        raised: { [key === 'inline' ? 'gridFit' : 'navigation']: indexesOf(traces, isHit) },
      }
    );
  },

  'a wrong offset': (traces, at, kind, { frame }) =>
    kind !== 'line' &&
    kind !== 'volume' &&
    traces[at].source &&
    frame !== 'arc seconds' && {
      traces: changed(
        traces,
        (trace) => trace === traces[at],
        ({ offset }) => ({ offset: Math.abs(offset) + 333 }),
      ),
      raised: { offsets: [at] },
    },
};
