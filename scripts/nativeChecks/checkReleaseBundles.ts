import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readText, runReactNative } from './projectFiles';
import { BYTES_PER_MB } from '../../src/domain/limits';

const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

const DEVELOPMENT_MODULE = /^(dev|test|scripts)\//;
// The extension has about 120 MB of memory.
const APP_ONLY_MODULE =
  /^node_modules\/(@react-navigation|react-native-(gesture-handler|reanimated|screens|video|worklets))\//;
// It throws on import where its native module is not linked.
const IOS_ONLY_MODULE = /^node_modules\/react-native-share-menu\//;

const BUNDLES = [
  { platform: 'android', entryFile: 'index.js', maxMb: 3.8, forbidden: [IOS_ONLY_MODULE] },
  { platform: 'ios', entryFile: 'index.js', maxMb: 3.8, forbidden: [] },
  { platform: 'ios', entryFile: 'index.share.js', maxMb: 2, forbidden: [APP_ONLY_MODULE] },
];

export function checkReleaseBundles() {
  const oversizedBundles: string[] = [];
  for (const { platform, entryFile, maxMb, forbidden } of BUNDLES) {
    const label = `${platform} ${entryFile}`;
    const { modulePaths, bytecodeMb } = compileBundle(platform, entryFile);
    console.log(`${label}: ${bytecodeMb.toFixed(2)} MB of bytecode (limit ${maxMb.toFixed(1)} MB)`);

    for (const pattern of [DEVELOPMENT_MODULE, ...forbidden]) {
      const forbiddenPath = modulePaths.find(modulePath => pattern.test(modulePath));
      assert.ok(!forbiddenPath, `${label} must not include ${forbiddenPath}`);
    }
    if (bytecodeMb > maxMb) {
      oversizedBundles.push(label);
    }
  }
  assert.ok(oversizedBundles.length === 0, `Over the limit: ${oversizedBundles.join(', ')}`);
}

function compileBundle(platform: string, entryFile: string) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'stillpost-bundle-'));
  const bundlePath = path.join(outputDirectory, 'bundle.js');
  const bytecodePath = path.join(outputDirectory, 'bundle.hbc');
  try {
    runReactNative([
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${entryFile}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ]);
    const hermescFlags = ['-O', '-w', '-emit-binary', '-output-source-map'];
    execFileSync(HERMESC_PATH, [...hermescFlags, '-out', bytecodePath, bundlePath]);

    const sourceMap: { sources: string[] } = JSON.parse(readText(`${bundlePath}.map`));
    return {
      modulePaths: sourceMap.sources.map(source => path.relative('.', source)),
      bytecodeMb: statSync(bytecodePath).size / BYTES_PER_MB,
    };
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
