export interface Sample {
  name: string;
  title: string;
  description: string;
  asset: number;
  /** Tells the samples apart in the Library, where their names can be changed. */
  sizeBytes: number;
}

/** The first is "the bundled sample". */
export const SAMPLES: Sample[] = [
  {
    name: 'Sample 3D stack.sgy',
    title: '3D stack',
    description: 'A sound marine survey that passes every check.',
    asset: require('@/assets/samples/stack.sgy'),
    sizeBytes: 3_165_712,
  },
  {
    name: 'Sample reprocessed.sgy',
    title: 'Reprocessed stack',
    description: 'The same survey with planted faults, for QC and Compare.',
    asset: require('@/assets/samples/reprocessed.sgy'),
    sizeBytes: 3_144_654,
  },
  {
    name: 'Sample gathers.sgy',
    title: 'CDP gathers',
    description: 'Traces before stack, with offsets and fold.',
    asset: require('@/assets/samples/gathers.sgy'),
    sizeBytes: 977_664,
  },
  {
    name: 'Sample land shots.sgy',
    title: 'Land shots',
    description: 'Field records along a 2D line, with planted faults.',
    asset: require('@/assets/samples/shots.sgy'),
    sizeBytes: 752_880,
  },
];
