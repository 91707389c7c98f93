// Runs the app's libraries on files and prints a line of JSON for each. See docs/inspect.md.
import { analyse, unread } from '@/src/libs/analysis';
import { createJob } from '@/src/utils/job';

import { withFileSource } from '../fileSource';
import { describeAnalysed, describeRefusal } from './describeAnalysed';
import { withDiskColumns } from './diskChunks';
import { parseOptions, USAGE } from './parseOptions';

async function main(): Promise<void> {
  const { files, options, withSamples } = parseOptions(process.argv.slice(2));
  for (const file of files) {
    const result = await withFileSource(file, (source) =>
      withDiskColumns(async (store) =>
        describeAnalysed(await analyse(unread(source, options, store), createJob()), withSamples),
      ),
    ).catch(describeRefusal);
    console.log(JSON.stringify({ file, ...result }));
  }
}

main().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
