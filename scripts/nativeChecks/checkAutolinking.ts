import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';

import { runReactNative } from './projectFiles';
import packageJson from '../../package.json';

const IOS_ONLY_PACKAGES = ['react-native-share-menu'];

interface CliConfig {
  dependencies: Record<string, { platforms: Record<'android' | 'ios', object | null> }>;
}

/** Every dependency with native code must be linked on each platform that uses it. */
export function checkAutolinking() {
  const config: CliConfig = JSON.parse(runReactNative(['config']));
  const nativePackages = Object.keys(packageJson.dependencies).filter(hasNativeCode);

  for (const name of nativePackages) {
    const platforms = config.dependencies[name]?.platforms;
    assert.ok(platforms?.ios, `${name} must be linked on iOS`);
    const isExpected = !IOS_ONLY_PACKAGES.includes(name);
    assert.equal(
      Boolean(platforms.android),
      isExpected,
      `Android linking of ${name} must be ${isExpected}`,
    );
  }
}

function hasNativeCode(packageName: string): boolean {
  const directories = ['android', 'platforms/android'];
  return directories.some(directory => existsSync(`node_modules/${packageName}/${directory}`));
}
