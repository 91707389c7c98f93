import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const BINARIES: Record<string, string> = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const HERMES = join(
  dirname(require.resolve('hermes-engine-cli/package.json')),
  BINARIES[process.platform],
  'hermes',
);

const bundles = new Map<string, string>();

/** One script, through React Native's own Babel preset. */
function buildBundle(entry: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entry],
    bundle: true,
    write: false,
    target: 'es2018',
  });
  const presets = [
    ['@react-native/babel-preset', { enableBabelRuntime: false, unstable_transformProfile: 'default' }],
  ];
  return transformSync(outputFiles[0].text, {
    presets,
    filename: 'bundle.js',
    configFile: false,
    compact: false,
  })!.code!;
}

/** Runs a module on the Hermes VM, which cannot open files: `globals` are its only input. Gives what it prints. */
export function runOnHermes(entry: string, globals: Record<string, unknown>, folder: string): string {
  if (!bundles.has(entry)) bundles.set(entry, buildBundle(entry));
  const script = join(folder, 'hermes.js');
  const declarations = Object.entries(globals).map(
    ([name, value]) => `var ${name} = ${JSON.stringify(value)};\n`,
  );
  writeFileSync(script, declarations.join('') + bundles.get(entry));
  return execFileSync(HERMES, ['-O', '-w', script], { encoding: 'utf8', maxBuffer: 2 ** 28 });
}
