export const PLATFORMS = ['android', 'ios'];

/**
 * Starts a new module registry in which React Native reports `platform` and has `nativeModules`.
 * Libraries keep state at module level, so a test must `require` its subject after this call.
 */
export function installNativeModules(platform, nativeModules) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  Object.assign(NativeModules, nativeModules);
}

export function emitDeviceEvent(eventName, payload) {
  require('react-native').DeviceEventEmitter.emit(eventName, payload);
}

/** Resolves once pending promise callbacks have run. */
export function flushPromises() {
  return new Promise(resolve => jest.requireActual('node:timers').setImmediate(resolve));
}
