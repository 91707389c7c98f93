import { bisectLeft, union } from 'd3-array';
import { useMemo } from 'react';
import { Slider } from '@/components';
import { describeLine, type Line, lineNoun, type LineSteps } from '@/src/libs/display';

interface Props {
  line: Line;
  stops: LineSteps['stops'];
  onChange(line: Line): void;
}

/** Runs through the lines, records or gathers that there are, however their numbers are spaced. */
export function LineSlider({ line, stops, onChange }: Props) {
  const numbers = useMemo(
    () => (stops.length === 1 ? stops[0] : [...union(...stops)].sort((a, b) => a - b)),
    [stops],
  );
  const lineAt = (place: number): Line => ({
    ...line,
    [line.bin === undefined ? 'number' : 'bin']: numbers[place],
  });
  const place = Math.min(numbers.length - 1, bisectLeft(numbers, line.bin ?? line.number));
  return (
    <Slider
      hideLabel
      label={`Run through ${lineNoun(line)}s`}
      min={0}
      max={numbers.length - 1}
      value={place}
      format={() => describeLine(line)}
      onChange={(chosen) => chosen !== place && onChange(lineAt(chosen))}
    />
  );
}
