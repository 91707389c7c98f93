import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { expect } from './test';

/** The display tests run at two pixels to a point. */
export const SCALE = 2;
const FRAME = [0x4c, 0x5b, 0x63];

export function sections(page: Page) {
  return page.getByRole('img', { name: /^Seismic section/ });
}

export type Plot = Awaited<ReturnType<typeof plotOf>>;

/** The pixels inside a section's frame, which is found in the screenshot and not asked of the app. */
async function plotOf(page: Page, pane = 0) {
  const section = sections(page).nth(pane);
  const box = (await section.boundingBox())!;
  const image = PNG.sync.read(await section.screenshot());
  const channel = (x: number, y: number, index: number) => image.data[4 * (y * image.width + x) + index];
  const isFrame = (x: number, y: number) =>
    FRAME.every((value, index) => Math.abs(channel(x, y, index) - value) < 10);
  const ruled = (count: number, across: number, isOn: (line: number, at: number) => boolean) =>
    range(count).filter((line) => range(across).filter((at) => isOn(line, at)).length > 0.5 * across);
  const columns = ruled(image.width, image.height, isFrame);
  const rows = ruled(image.height, image.width, (y, x) => isFrame(x, y));
  expect([columns.length, rows.length], 'the frame is drawn').toEqual([2 * SCALE, 2 * SCALE]);

  const [left, top] = [columns[SCALE - 1] + 1, rows[SCALE - 1] + 1];
  const colour = (x: number, y: number) =>
    [0, 1, 2].map((index) => channel(left + Math.floor(x), top + Math.floor(y), index));
  return {
    width: columns[SCALE] - left,
    height: rows[SCALE] - top,
    colour,
    /** The red channel, from 0 for black to 255 for white. */
    grey: (x: number, y: number) => channel(left + Math.floor(x), top + Math.floor(y), 0),
    onPage: (x: number, y: number): [number, number] => [
      box.x + (left + x) / SCALE,
      box.y + (top + y) / SCALE,
    ],
  };
}

export function range(count: number) {
  return Array.from({ length: count }, (_, index) => index);
}

/** The box around the pixels that stand out from those above or below them in a quiet row. */
export function eventIn(plot: Plot, { quietRow = 12, fromRow = 0, toRow = plot.height } = {}) {
  const box = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (let y = Math.floor(fromRow); y < toRow; y++) {
    for (let x = 0; x < plot.width; x++) {
      if (Math.abs(plot.grey(x, y) - plot.grey(x, quietRow)) < 70) continue;
      Object.assign(box, {
        left: Math.min(box.left, x),
        right: Math.max(box.right, x + 1),
        top: Math.min(box.top, y),
        bottom: y + 1,
      });
    }
  }
  return { ...box, x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
}

/** Checks the picture until it is as expected: it sharpens, glides and loads over several frames. */
export async function expectPlot(page: Page, check: (plot: Plot) => void, pane = 0) {
  let plot!: Plot;
  await expect(async () => check((plot = await plotOf(page, pane)))).toPass({ timeout: 40_000 });
  return plot;
}

export function expectNear(actual: number, expected: number, within: number) {
  expect(Math.abs(actual - expected), `${actual} should be near ${expected}`).toBeLessThanOrEqual(within);
}

/** Opens the controls, picks options on one of their pages, and closes them. */
export async function choose(page: Page, tab: string, ...options: string[]) {
  await page.getByRole('button', { name: 'Controls' }).click();
  await page.getByRole('tab', { name: tab }).click();
  for (const name of options) await page.getByRole('radio', { name, exact: true }).click();
  await page.getByRole('button', { name: 'Close controls' }).click();
}

/** Magnifies about a point by a power of two: only traces with Shift held, only time with Alt. */
export async function wheel(page: Page, at: [number, number], doublings: number, key?: 'Shift' | 'Alt') {
  await sections(page)
    .first()
    .dispatchEvent('wheel', {
      clientX: at[0],
      clientY: at[1],
      deltaY: -300 * doublings,
      shiftKey: key === 'Shift',
      altKey: key === 'Alt',
    });
}

/** Moves fingers in straight lines, rests so that there is no fling, and lifts them. */
export async function touch(page: Page, ...fingers: [from: number[], to: number[]][]) {
  const session = await page.context().newCDPSession(page);
  const at = (share: number) =>
    fingers.map(([from, to], id) => ({
      id,
      x: from[0] + share * (to[0] - from[0]),
      y: from[1] + share * (to[1] - from[1]),
    }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (const step of range(10)) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at((step + 1) / 10) });
  }
  await page.waitForTimeout(200);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
