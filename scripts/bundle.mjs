// Builds the iOS and Android release bundles into build/ and compiles them with hermesc.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const OUTPUT_DIRECTORY = 'build';
const MAX_BUNDLE_BYTES = 6_000_000;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(command, ...commandArguments) {
  execFileSync(command, commandArguments, { stdio: 'inherit' });
}

function findDevSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map(source => relative('.', source))
    .filter(source => /^(dev|test)[\\/]/.test(source));
}

function buildBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  runCommand(
    process.execPath,
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  );
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    '-O',
    '-w',
    '-emit-binary',
    // As in Gradle's release build, which keeps debug data out of the bytecode.
    '-output-source-map',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  );

  const devSources = findDevSources(`${bundlePath}.map`);
  if (devSources.length > 0) {
    throw new Error(`${bundlePath} contains ${devSources.join(', ')}`);
  }
  const byteCount = statSync(`${bundlePath}.hbc`).size;
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `${bundlePath}.hbc has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
    );
  }
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['ios', 'android'].forEach(buildBundle);
