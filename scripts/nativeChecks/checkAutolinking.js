// Checks that the command used by Gradle and CocoaPods links every native dependency.
const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');

const {dependencies} = require('../../package.json');

const isNativePackage = name =>
  name !== 'react-native' &&
  ['build.gradle', 'build.gradle.kts'].some(file =>
    fs.existsSync(`node_modules/${name}/android/${file}`),
  );

const runAutolinking = (command, platform) =>
  JSON.parse(
    execFileSync('npx', [
      'expo-modules-autolinking',
      command,
      '--json',
      `--platform=${platform}`,
    ]),
  );

const listLinkedPackages = platform => [
  ...Object.entries(
    runAutolinking('react-native-config', platform).dependencies,
  )
    .filter(([, {platforms}]) => platforms[platform])
    .map(([name]) => name),
  ...runAutolinking('resolve', platform).modules.map(
    ({packageName}) => packageName,
  ),
];

const nativePackages = Object.keys(dependencies).filter(isNativePackage);

for (const platform of ['ios', 'android']) {
  const linkedPackages = listLinkedPackages(platform);
  assert.deepEqual(
    nativePackages.filter(name => !linkedPackages.includes(name)),
    [],
    `Some native packages are not linked on ${platform}`,
  );
  console.log(`${platform}: ${nativePackages.length} native packages linked`);
}
