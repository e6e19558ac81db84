import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

export function assertFileIncludes(path: string, expectedText: string) {
  assert.ok(readText(path).includes(expectedText), `${path} must contain ${expectedText}`);
}

/** Returns the standard output of a `react-native` command. */
export function runReactNative(commandArguments: string[]): string {
  const cliPath = 'node_modules/react-native/cli.js';
  return execFileSync(process.execPath, [cliPath, ...commandArguments], { encoding: 'utf8' });
}
