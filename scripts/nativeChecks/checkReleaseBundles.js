// Builds both release bundles to Hermes bytecode and checks what they contain.
const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build/release';
const HERMESC_DIRECTORIES = {darwin: 'osx-bin', linux: 'linux64-bin'};
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  HERMESC_DIRECTORIES[process.platform],
  'hermesc',
);
const DEVELOPMENT_SOURCE =
  /^(bench|dev|e2e|scripts|testing|node_modules\/(react-dom|react-native-web))\/|^src\/.*\.test\.js$/;

const runCommand = (command, args) =>
  execFileSync(command, args, {stdio: 'inherit'});

const buildBundle = (platform, bundlePath) =>
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in the native builds, Hermes optimizes instead.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);

const listSources = bundlePath =>
  JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8')).sources.map(source =>
    path.relative('.', source),
  );

const checkReleaseBundle = platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.bundle');
  const bytecodePath = `${bundlePath}.hbc`;
  fs.mkdirSync(path.dirname(bundlePath), {recursive: true});

  buildBundle(platform, bundlePath);
  const sources = listSources(bundlePath);
  assert.ok(sources.includes('src/App.js'), `${bundlePath} lacks src/App.js`);
  assert.deepEqual(
    sources.filter(source => DEVELOPMENT_SOURCE.test(source)),
    [],
  );

  runCommand(HERMESC_PATH, [
    ...['-O', '-w', '-emit-binary'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  const {size} = fs.statSync(bytecodePath);
  console.log(`${platform}: ${sources.length} modules, ${size} bytes`);
};

fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
['ios', 'android'].forEach(checkReleaseBundle);
