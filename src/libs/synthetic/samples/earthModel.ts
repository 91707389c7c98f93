import { range, sum } from 'd3-array';
import { randomLcg, randomNormal, randomUniform } from 'd3-random';
import { createNoise3D } from 'simplex-noise';

/** Metres from the survey's first bin: along its inline, and across the inlines. */
export interface Place {
  along: number;
  across: number;
}

export interface Reflection {
  timeMs: number;
  strength: number;
}

const random = randomLcg(0.42);
const noise = createNoise3D(random);
const gaussian = randomNormal.source(random)();
const thicknessMs = randomUniform.source(random)(3, 11);

/** The tops of a stack of beds. Each reflects its step in impedance, so thin beds tune as real ones do. */
function beds(count: number): Reflection[] {
  let timeMs = 0;
  let impedanceAbove = 0;
  return range(count).map(() => {
    timeMs += thicknessMs();
    const impedance = 0.45 * impedanceAbove + gaussian() * (0.3 + 0.7 * noise(timeMs / 130, count, 0) ** 2);
    const strength = impedance - impedanceAbove;
    impedanceAbove = impedance;
    return { timeMs, strength };
  });
}

const DRAPE = beds(30);
const DELTA = beds(70);
const FOLDED = beds(190);

/** Normal faults: where each lies at 800 ms, how far it leans in metres per ms, and its throw. */
const FAULTS = [
  { along: 420, lean: -0.55, throwMs: 30 },
  { along: 1680, lean: 0.6, throwMs: 44 },
  { along: 2130, lean: 0.5, throwMs: 24 },
  { along: 2720, lean: -0.55, throwMs: 52 },
];
const GAS_SAND_MS = 500;
const GAS_CONTACT_MS = 772;

const bell = (distance: number, width: number): number => Math.exp(-((distance / width) ** 2));
const step = (distance: number, width: number): number => 0.5 + 0.5 * Math.tanh(distance / width);

function relief({ along, across }: Place, wavelength: number, surface: number): number {
  return noise(along / wavelength, across / wavelength, surface);
}

export function seabedMs(place: Place): number {
  return (
    132 + 0.014 * place.along + 0.008 * place.across + 6 * relief(place, 1700, 1) + relief(place, 300, 2)
  );
}

function unconformityMs(place: Place): number {
  const valley = 26 * bell(place.along - 2280 - 0.3 * place.across, 260);
  return 500 + 0.022 * place.along + valley + 9 * relief(place, 1300, 3) + 2.5 * relief(place, 280, 4);
}

/** A bed thickens and brightens from place to place, a little like its neighbours. */
function varied(place: Place, bed: Reflection, timeMs: number): Reflection {
  return {
    timeMs:
      timeMs +
      3.4 * relief(place, 650, bed.timeMs / 38) +
      1.3 * relief(place, 190, bed.timeMs / 40) +
      0.6 * relief(place, 130, 9),
    strength:
      bed.strength *
      (1 + 0.6 * relief(place, 900, bed.timeMs / 14) + 0.25 * relief(place, 200, bed.timeMs / 6)),
  };
}

/** Flat young beds with a buried channel, over the sloping front of a delta that built out along the inlines. */
function cover(place: Place, seabed: number, base: number): Reflection[] {
  const deltaTop = 318 + 0.012 * place.along + 6 * relief(place, 1500, 5);
  const channel = bell(place.along - 950 - 260 * Math.sin(place.across / 260), 240);
  const channelFloor = seabed + 42 + 58 * channel + 3 * relief(place, 160, 14);
  const drape = DRAPE.map((bed) => varied(place, bed, seabed + 12 + (bed.timeMs * (deltaTop - seabed)) / 215))
    .filter(({ timeMs }) => timeMs < deltaTop)
    .map(({ timeMs, strength }) => ({
      timeMs,
      strength: Math.tanh(strength) * (timeMs < channelFloor ? 1 - 0.7 * channel : 1) * 0.8,
    }));
  const delta = DELTA.map((bed) => {
    const front = 4600 - 12 * bed.timeMs + 0.6 * place.across;
    const descent = step(place.along - front, 1000);
    const { timeMs, strength } = varied(place, bed, deltaTop + (base - deltaTop) * descent);
    return { timeMs, strength: strength * 3.2 * descent * (1 - descent) };
  });
  return [
    ...drape,
    { timeMs: channelFloor, strength: -0.3 - 0.5 * channel },
    { timeMs: deltaTop, strength: 0.7 },
    ...delta,
  ];
}

/** Where a level of the old rocks lies after folding and faulting, and how well it images so near a fault. */
function deformed(place: Place, levelMs: number): { timeMs: number; focus: number } {
  const dome = bell(place.along - 1080 - 0.2 * place.across, 820) * bell(place.across - 330, 1100);
  const fold = -105 * dome - 60 * bell(place.along - 3150, 700) + 14 * relief(place, 1100, 6 + levelMs / 900);
  const folded = 350 + levelMs + fold * (0.85 + levelMs / 5000);
  const sides = FAULTS.map(({ along, lean }, index) => {
    const plane = along + lean * (folded - 800) + 0.22 * place.across + 35 * relief(place, 900, 10 + index);
    return (place.along - plane) * Math.sign(lean);
  });
  return {
    timeMs: folded + sum(FAULTS, ({ throwMs }, index) => throwMs * (Number(sides[index] > 0) - 0.5)),
    focus: 1 - 0.6 * bell(Math.min(...sides.map(Math.abs)), 28),
  };
}

/** Gas in the crest of the fold: a bright, soft top over a flat contact. */
function gas(place: Place): Reflection[] {
  const { timeMs } = deformed(place, GAS_SAND_MS);
  const fill = step(GAS_CONTACT_MS - timeMs - 4, 5);
  return [
    { timeMs, strength: -0.5 - 1.9 * fill },
    {
      timeMs: GAS_CONTACT_MS + 2 * relief(place, 400, 16),
      strength: 1.9 * fill * (1 + 0.3 * relief(place, 250, 15)),
    },
  ];
}

/** Every reflection under a place on an invented continental shelf, at its vertical two-way time. */
export function reflectionsAt(place: Place): Reflection[] {
  const seabed = seabedMs(place);
  const unconformity = unconformityMs(place);
  const folded = FOLDED.map((bed) => {
    const { timeMs, focus } = deformed(place, bed.timeMs);
    return varied(place, { ...bed, strength: bed.strength * focus }, timeMs);
  });
  return [
    { timeMs: seabed, strength: 1.9 + 0.2 * relief(place, 400, 7) },
    ...cover(place, seabed, unconformity),
    { timeMs: unconformity, strength: 1.7 + 0.5 * relief(place, 450, 8) },
    ...folded.filter(({ timeMs }) => timeMs > unconformity + 3),
    ...gas(place),
  ];
}
