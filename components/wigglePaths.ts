/** A reflection: where it lies along the trace (0 to 1), its signed strength (-1 to 1) and its half-width. */
export type Reflection = readonly [position: number, strength: number, width: number];

interface Placement {
  x: number;
  top: number;
  height: number;
  /** How far a reflection of strength 1 swings. */
  swing: number;
}

const steps = 160;

function ricker(t: number): number {
  return (1 - 2 * t * t) * Math.exp(-t * t);
}

/** The motif, as SVG paths: one vertical wiggle, and the fill of its right lobes. */
export function wigglePaths(reflections: Reflection[], { x, top, height, swing }: Placement) {
  const points = Array.from({ length: steps + 1 }, (_, step) => {
    const along = step / steps;
    const value = reflections.reduce(
      (sum, [at, strength, width]) => sum + strength * ricker((along - at) / width),
      0,
    );
    return { dx: value * swing, y: (top + along * height).toFixed(1) };
  });
  const through = (least: number) =>
    points.map(({ dx, y }) => `${(x + Math.max(dx, least)).toFixed(1)} ${y}`).join('L');
  return { line: `M${through(-Infinity)}`, fill: `M${x} ${top}L${through(0)}L${x} ${top + height}Z` };
}
