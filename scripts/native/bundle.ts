import { statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { conclude, outputFolder, run, textOf, type Outcome } from './check';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const NOT_SHIPPED = /^(dev|tests|bench|scripts|node_modules[\\/]react-native-web)[\\/]/;

/** Builds a release bundle and compiles it to Hermes bytecode, as the phone's own build does. */
export function checkBundle(platform: 'ios' | 'android'): Outcome {
  const bundle = join(outputFolder(platform), 'index.bundle');
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ]);
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`;
  run(hermesc, ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);

  const { sources } = JSON.parse(textOf(`${bundle}.map`)) as { sources: string[] };
  const strays = sources.map(source => relative('.', source)).filter(source => NOT_SHIPPED.test(source));
  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  return conclude(
    strays.map(source => `${source} is in the release bundle`),
    `${sources.length} modules, none from dev/, compile to ${megabytes} MB of Hermes bytecode`,
  );
}
