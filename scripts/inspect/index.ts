// Runs the app's libraries on files and prints a line of JSON for each. See docs/inspect.md.
import { analyse, type AnalysedFile, type ReadOptions, unread } from '@/src/libs/analysis';
import { createJob } from '@/src/utils/job';

import { withFileSource } from '../fileSource';
import { describeAnalysed, describeRefusal } from './describeAnalysed';
import { describeCompared } from './describeCompared';
import { withDiskColumns } from './diskChunks';
import { parseOptions, USAGE } from './parseOptions';

function withAnalysed<Result>(
  path: string,
  options: ReadOptions,
  use: (file: AnalysedFile) => Promise<Result>,
): Promise<Result> {
  return withFileSource(path, (source) =>
    withDiskColumns(async (store) => use(await analyse(unread(source, options, store), createJob()))),
  );
}

async function main(): Promise<void> {
  const { files, options, withSamples, compareWith } = parseOptions(process.argv.slice(2));
  async function inspectAll(first?: AnalysedFile): Promise<void> {
    for (const path of files) {
      const result = await withAnalysed(path, options, async (file) => ({
        ...(await describeAnalysed(file, withSamples)),
        ...(first && { comparison: await describeCompared([first, file]) }),
      })).catch(describeRefusal);
      console.log(JSON.stringify({ file: path, ...result }));
    }
  }
  await (compareWith ? withAnalysed(compareWith, options, inspectAll) : inspectAll());
}

main().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
