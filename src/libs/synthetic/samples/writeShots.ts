import { range } from 'd3-array';

import type { TraceSpec } from '../writeSegy';
import { LAND_PROCESSING, landTrace } from './landTrace';
import { RECORD_MS, samplesPerTrace } from './renderTrace';
import { writeCarded } from './writeSample';

const RECORDS = range(101, 111);
const CHANNELS = 96;
const GROUP_INTERVAL = 15;
const SHOT_INTERVAL = 90;
const LINE = { x: 318_400, y: 5_812_600, azimuthDeg: 75 };

const FAULTS = {
  missingRecord: 107,
  short: { record: 109, channels: 72 },
  misplaced: { record: 104, metres: 600 },
  silentChannel: 23,
  reversedChannel: 70,
};

/** X and Y in centimetres, of a place so many metres along the line and to its left. */
function positionAt(along: number, left: number = 0): [number, number] {
  const azimuth = (LINE.azimuthDeg * Math.PI) / 180;
  const [east, north] = [Math.sin(azimuth), Math.cos(azimuth)];
  return [
    Math.round(100 * (LINE.x + along * east - left * north)),
    Math.round(100 * (LINE.y + along * north + left * east)),
  ];
}

function shot(record: number): TraceSpec[] {
  const { short, misplaced, silentChannel, reversedChannel } = FAULTS;
  const source = 800 + (record - RECORDS[0]) * SHOT_INTERVAL;
  const [sourceX, sourceY] = positionAt(source, record === misplaced.record ? misplaced.metres : 0);
  return range(1, 1 + (record === short.record ? short.channels : CHANNELS)).map((channel) => {
    // The source stands on a station of its own, between the two middle channels.
    const offset = (channel - CHANNELS / 2 - (channel <= CHANNELS / 2 ? 1 : 0)) * GROUP_INTERVAL;
    const [receiverX, receiverY] = positionAt(source + offset);
    const factor = channel === silentChannel ? 0 : channel === reversedChannel ? -1 : 1;
    return {
      header: {
        9: record,
        13: channel,
        17: record,
        37: offset,
        71: -100,
        73: sourceX,
        77: sourceY,
        81: receiverX,
        85: receiverY,
        89: 1,
      },
      samples: landTrace(source, source + offset).map((sample) => factor * sample),
    };
  });
}

/** Shot records along a 2D land line, as they might come from the field. */
export function writeShots(): Uint8Array {
  const { missingRecord, short, misplaced, silentChannel, reversedChannel } = FAULTS;
  return writeCarded({
    title: '2D LAND SHOT RECORDS',
    cards: [
      `SAMPLES    ${samplesPerTrace(LAND_PROCESSING)} AT ${LAND_PROCESSING.sampleIntervalUs / 1000} MS, 0-${RECORD_MS} MS FROM THE SHOT`,
      'FORMAT     3 (16-BIT INTEGER), BIG-ENDIAN',
      `RECORDS    ${RECORDS[0]}-${RECORDS[RECORDS.length - 1]}, ${SHOT_INTERVAL} M APART, RUNNING AT AZIMUTH ${LINE.azimuthDeg} DEG`,
      `SPREAD     SPLIT, ${CHANNELS} CHANNELS ${GROUP_INTERVAL} M APART, MOVING WITH THE SOURCE`,
      'COORDINATES IN METRES ON AN INVENTED GRID, WITH NO REFERENCE SYSTEM',
      '',
      'TRACE HEADER BYTES (SIGNED INTEGERS)',
      'RECORD   9-12      OFFSET 37-40     SOURCE X, Y    73-76, 77-80',
      'CHANNEL  13-16     SCALAR 71-72     RECEIVER X, Y  81-84, 85-88',
      '',
      'LOOK FOR THE V OF THE FIRST BREAKS, THE STEEP FAN OF GROUND ROLL INSIDE IT,',
      'AND THE HYPERBOLAS OF THE REFLECTIONS.',
      '',
      'FAULTS PLANTED FOR QC TO FIND',
      `- RECORD ${missingRecord} IS MISSING`,
      `- RECORD ${short.record} HAS ONLY ${short.channels} OF ${CHANNELS} CHANNELS`,
      `- THE SOURCE OF RECORD ${misplaced.record} IS WRITTEN ${misplaced.metres} M OFF THE LINE, SO ITS`,
      '  OFFSETS DISAGREE WITH ITS POSITIONS',
      `- CHANNEL ${silentChannel} IS ALL ZEROS IN EVERY RECORD, AND IS NOT MARKED DEAD`,
      '',
      'AND ONE THAT ONLY THE EYE CAN FIND',
      `- CHANNEL ${reversedChannel} IS WIRED IN REVERSE. FOLLOW THE FIRST BREAKS ACROSS IT.`,
    ],
    processing: LAND_PROCESSING,
    formatCode: 3,
    binary: { 3205: 1, 3213: CHANNELS, 3229: 1 },
    traces: RECORDS.filter((record) => record !== missingRecord).flatMap(shot),
  });
}
