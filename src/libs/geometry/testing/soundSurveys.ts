import { cross, range, shuffler, sort } from 'd3-array';

// A layout gives traces in a frame of its own, in metres: `at`, `source` and `receiver` are [along, across].
// `inner` marks those with neighbours on both sides, where a lost trace leaves a hole.

function numbering({ pick }, name, count) {
  const step = pick(`${name} step`, 1, 1, 1, 2, 5, 10);
  const first = pick(`first ${name}`, 1, 101, 2000, 56_001);
  const falls = pick(`${name} falls`, false, false, true);
  return (index) => first + step * (falls ? count - 1 - index : index);
}

function ordered(dice, traces, orders) {
  const order = dice.pick('order', 'natural', 'natural', 'shuffled', ...Object.keys(orders));
  if (order === 'shuffled') return shuffler(dice.fraction)(traces);
  return order === 'natural' ? traces : sort(traces, orders[order]);
}

const isInner = (index, count) => index > 0 && index < count - 1;
const spreadAbout = ([along, across], offset) => ({
  source: [along - offset / 2, across],
  receiver: [along + offset / 2, across],
});

function gridBins(dice, most) {
  const [height, width] = [dice.size('inlines', 2, most), dice.size('crosslines', 2, most)];
  const [inlineOf, crosslineOf] = [numbering(dice, 'inline', height), numbering(dice, 'crossline', width)];
  const [along, across] = [dice.pick('along', 6.25, 12.5, 25), dice.pick('across', 12.5, 25, 100)];
  const cdp = dice.pick('cdp', 'none', 'counter', 'crossline');
  return cross(range(height), range(width), (row, column) => ({
    inline: inlineOf(row),
    crossline: crosslineOf(column),
    cdp: { none: 0, counter: 1 + row * width + column, crossline: crosslineOf(column) }[cdp],
    at: [column * along, row * across],
    inner: Math.min(height, width) > 3 && isInner(row, height) && isInner(column, width),
  }));
}

function course(dice, count, spacing) {
  const shape = dice.pick('shape', 'straight', 'straight', 'crooked', 'loop');
  const noise = dice.pick('noise', 0, 0, 0.2) * spacing;
  const turn = dice.pick('turn', 3.5, 7, count > 200 ? 15 : 7);
  let [along, across] = [0, 0];
  return range(count).map((index) => {
    const turned = index / Math.max(count, 30);
    const heading = { straight: 0, crooked: Math.sin(17 * turned), loop: turn * turned }[shape];
    const at = [along, across].map((value) => value + noise * (2 * dice.fraction() - 1));
    [along, across] = [along + spacing * Math.cos(heading), across + spacing * Math.sin(heading)];
    return at;
  });
}

function lineBins(dice, most) {
  const count = dice.size('cdps', 3, most);
  const cdpOf = numbering(dice, 'cdp', count);
  return course(dice, count, dice.pick('spacing', 6.25, 12.5, 25)).map((at, index) => ({
    cdp: cdpOf(index),
    at,
    inner: count > 8 && isInner(index, count),
  }));
}

/** What a stack keeps of the traces that were summed. */
function stacked({ pick }, bins) {
  const keeps = pick('keeps', 'nothing', 'nothing', 'copies', 'spread', 'counters');
  return bins.map((bin, index) => {
    const offset = 100 + 70 * (index % 4);
    const kept = {
      copies: { source: bin.at, receiver: bin.at },
      spread: { ...spreadAbout(bin.at, offset), offset, record: 1 + (index >> 2), channel: 4 - (index % 4) },
      counters: { record: bin.inline ?? 1, channel: bin.crossline ?? index + 1 },
    };
    return { ...bin, ...kept[keeps] };
  });
}

function gathered(dice, bins) {
  const fold = dice.size('fold', 2, 16);
  const has = dice.pick('has', 'offsets', 'spread', 'counters', bins[0].inline ? 'spread' : 'only spread');
  const traces = cross([...bins.entries()], range(fold), ([index, bin], trace) => ({
    ...bin,
    inner: false,
    offset: 100 + 50 * trace,
    ...(has !== 'offsets' && spreadAbout(bin.at, 100 + 50 * trace)),
    ...(has === 'only spread' && { at: undefined }),
    ...(has === 'counters' && { record: index + 1, channel: trace + 1 }),
  }));
  return ordered(dice, traces, { offset: ({ offset }) => offset });
}

/** `spreadOf` gives a shot's source, and each receiver with its channel. */
function recorded(dice, count, spreadOf) {
  const recordOf = numbering(dice, 'record', count);
  const isBinned = dice.pick('binned', false, false, true);
  const traces = range(count).flatMap((shot) => {
    const { source, channels } = spreadOf(shot);
    return channels.map(({ channel, receiver, code = 1, isEdge = false }) => {
      const at = [0, 1].map((axis) => (source[axis] + receiver[axis]) / 2);
      const offset = Math.hypot(receiver[0] - source[0], receiver[1] - source[1]);
      return {
        ...{ record: recordOf(shot), channel, source, receiver, code, shot },
        ...(isBinned && { at, cdp: 5000 + Math.round(at[0] / 12.5) }),
        offset: Math.round(receiver[0] < source[0] ? -offset : offset),
        inner: count > 3 && isInner(shot, count) && code === 1 && !isEdge,
      };
    });
  });
  const orders = { channel: ({ channel }) => channel, receiver: ({ receiver }) => receiver[0] };
  // Sorted any other way, binned shots are as much gathers.
  return isBinned ? traces : ordered(dice, traces, orders);
}

function landShots(dice) {
  const [count, width] = [dice.size('shots', 1, 50), dice.size('channels', 6, 96)];
  const spread = dice.pick('spread', 'end on', 'split', 'fixed', count < 6 ? 'split' : 'rolling on and off');
  const move = dice.pick('move', ...[1, 2, 4].filter((stations) => 6 * stations <= width));
  const components = dice.pick('components', 'one', 'one', 'one', 'own channels', 'one channel');
  const codes = components === 'one' ? [1] : [12, 13, 14];
  return recorded(dice, count, (shot) => {
    const station = shot * move;
    const first = { 'end on': station + 2, fixed: 0 }[spread] ?? station - (width >> 1);
    const stations = range(first, first + width).filter(
      (one) => spread !== 'rolling on and off' || (one >= 0 && one <= Math.max(width, (count - 1) * move)),
    );
    const channels = cross([...stations.entries()], [...codes.entries()], ([at, one], [part, code]) => ({
      channel: 1 + (components === 'own channels' ? 3 * at + part : at),
      receiver: [25 * one, 0],
      code,
      isEdge: spread === 'rolling on and off' && !isInner(at, stations.length),
    }));
    return { source: [25 * station + 12.5, 5], channels };
  });
}

function patchShots(dice) {
  const [lines, points] = [dice.size('source lines', 2, 6), dice.size('points', 3, 16)];
  const isSerpentine = dice.pick('serpentine', false, true);
  const reach = lines < 3 || points < 8 ? 5000 : dice.pick('patch', 5000, 330, 450);
  const receivers = cross(range(-1, 2 * lines + 1), range(0, 2 + (points >> 2)), (station, line) => [
    100 * station,
    200 * line,
  ]);
  return recorded(dice, lines * points, (shot) => {
    const [line, point] = [Math.floor(shot / points), shot % points];
    const source = [25 + 200 * line, 25 + 50 * (isSerpentine && line % 2 ? points - 1 - point : point)];
    const live = receivers.filter((at) => [0, 1].every((axis) => Math.abs(at[axis] - source[axis]) <= reach));
    return { source, channels: live.map((receiver, at) => ({ channel: at + 1, receiver })) };
  }).map((trace) => ({ ...trace, inner: trace.inner && reach === 5000 }));
}

function towedShots(dice) {
  const [count, width] = [dice.size('shots', 1, 40), dice.size('channels', 6, 48)];
  const cables = dice.pick('cables', 1, 1, 2, 4);
  const perCable = dice.pick('numbers a cable', width, 100, 1000, 0);
  const guns = dice.pick('sources', 1, 2, 3);
  return recorded(dice, count, (shot) => ({
    source: [18.75 * shot, 25 + 50 * (shot % guns)],
    channels: cross(range(cables), range(width), (cable, group) => ({
      channel: 1 + cable * perCable + group,
      isEdge: perCable === 0 && cables > 1,
      receiver: [18.75 * shot - 150 - 12.5 * group, 100 * cable + 0.05 * group * (shot % 5)],
    })),
  }));
}

function profile(dice) {
  const count = dice.size('pings', 8, 2500);
  const held = count < 40 ? 1 : dice.pick('pings a fix', 1, 1, 4);
  const fixes = course(dice, Math.ceil(count / held), 5);
  const first = dice.pick('first ping', 1, 40_321);
  const channel = dice.pick('channel', 0, 1);
  return range(count).map((ping) => ({
    record: first + ping,
    channel,
    source: fixes[Math.floor(ping / held)],
    inner: isInner(ping, count),
  }));
}

export const LAYOUTS = {
  volume: {
    kind: 'volume',
    traces: (dice) =>
      ordered(dice, stacked(dice, gridBins(dice, 70)), { crossline: ({ crossline }) => crossline }),
  },
  '3D gathers': { kind: 'gathers', traces: (dice) => gathered(dice, gridBins(dice, 20)) },
  '2D gathers': { kind: 'gathers', traces: (dice) => gathered(dice, lineBins(dice, 300)) },
  line: { kind: 'line', traces: (dice) => ordered(dice, stacked(dice, lineBins(dice, 2500)), {}) },
  profile: { kind: 'line', traces: profile },
  'land shots': { kind: 'shots', traces: landShots },
  '3D land shots': { kind: 'shots', traces: patchShots },
  'towed shots': { kind: 'shots', traces: towedShots },
};

/** A way to turn, place and round a layout's traces, and the rest of a file's spec. */
export function framing({ pick, whole }) {
  const frame = pick('frame', 'map', 'map', 'feet', 'local', 'arc seconds');
  const scalar = frame === 'arc seconds' ? -1000 : pick('scalar', -100, -10, 1);
  const turn = (pick('azimuth', 0, 90, whole(1, 359), whole(1, 359)) * Math.PI) / 180;
  const origin = frame === 'local' ? [0, 0] : [452_000, 6_734_000];
  const place = (start, at) => {
    if (!at) return {};
    const east = at[0] * Math.sin(turn) - at[1] * Math.cos(turn);
    const north = at[0] * Math.cos(turn) + at[1] * Math.sin(turn);
    const [x, y] =
      frame === 'arc seconds'
        ? [7200 + east / 15.5, 216_000 + north / 30.95]
        : [origin[0] + east, origin[1] + north];
    return { [start]: Math.round(x * Math.abs(scalar)), [start + 4]: Math.round(y * Math.abs(scalar)) };
  };
  const headerOf = (trace) => ({
    ...{ 9: trace.record ?? 0, 13: trace.channel ?? 0, 21: trace.cdp ?? 0, 29: trace.code ?? 1 },
    ...{ 37: trace.offset ?? 0, 71: scalar, 89: frame === 'arc seconds' ? 2 : 1 },
    ...{ 189: trace.inline ?? 0, 193: trace.crossline ?? 0 },
    ...{ ...place(73, trace.source), ...place(81, trace.receiver), ...place(181, trace.at) },
  });
  return {
    headerOf,
    spec: { revision: pick('revision', 0, 1, 1, 2), binary: { 3255: frame === 'feet' ? 2 : 1 } },
  };
}
