import { writeFileSync } from 'node:fs';

import { SAMPLE_WRITERS } from '@/src/libs/synthetic/samples';

for (const [name, write] of Object.entries(SAMPLE_WRITERS)) {
  const path = `assets/samples/${name}`;
  writeFileSync(path, write());
  console.log(path);
}
