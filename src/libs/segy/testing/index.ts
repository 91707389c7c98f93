import { imported, wholeInventory } from '@/src/libs/analysis/testing';
import { binHeader, surveyBins, writeSegy } from '@/src/libs/synthetic';

/** Repeatable values that look nothing like a header. */
export function noise(count, seed = 1) {
  let state = seed * 7919 + 13;
  return Array.from({ length: count }, () => ((state = (state * 48271) % 2147483647) % 255) - 127);
}

/** The traces of a sound grid: 6 inlines from 100 by 8 crosslines from 200, unless `grid` says otherwise. */
export function stackTraces(grid = {}, samples = 30) {
  return surveyBins(grid).map((bin, index) => ({
    header: binHeader(bin),
    samples: noise(samples, index).map((value) => value * 1.0137),
  }));
}

export function stackBytes(spec = {}) {
  return writeSegy({ samplesPerTrace: 30, traces: stackTraces(), ...spec });
}

/** The traces, with values added to the headers of those at `indexes`, or of all. */
export function withHeader(traces, values, indexes = traces.map((_, index) => index)) {
  return traces.map((trace, index) => {
    const added = typeof values === 'function' ? values(index, trace.header) : values;
    return indexes.includes(index) ? { ...trace, header: { ...trace.header, ...added } } : trace;
  });
}

/** A file's layout, with its whole inventory in memory. */
export async function scan(bytesOrSource, mapping = {}) {
  const file = await imported(bytesOrSource, { mapping });
  return { ...file, inventory: await wholeInventory(file) };
}

export function joined(...parts) {
  return new Uint8Array(Buffer.concat(parts));
}

/** A file of any size, made of a header and one trace after another, which is never held in memory. */
export function repeatingSource(header, traceOf, stride, traceCount) {
  const size = header.length + stride * traceCount;
  return {
    size,
    async read(offset, length) {
      const end = Math.min(size, offset + length);
      const bytes = new Uint8Array(Math.max(0, end - offset));
      const place = (part, at) =>
        bytes.set(part.subarray(Math.max(0, offset - at), end - at), Math.max(0, at - offset));
      if (offset < header.length) place(header, 0);
      const first = Math.max(0, Math.floor((offset - header.length) / stride));
      for (let trace = first; header.length + trace * stride < end; trace++)
        place(traceOf(trace), header.length + trace * stride);
      return bytes;
    },
  };
}
