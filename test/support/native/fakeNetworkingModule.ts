import { emitDeviceEvent } from './platform';

const REQUEST_ID = 1;

/** Defines the global as React Native does at start-up. The class has no public export. */
export function installXmlHttpRequest() {
  global.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
}

/**
 * The native side of React Native's XMLHttpRequest, for one request. Jest resolves React Native's
 * iOS files, so `sendRequest` has the iOS signature; the events are the same on both platforms.
 */
export function createFakeNetworkingModule() {
  return {
    nativeModule: {
      sendRequest: jest.fn((_request, onCreated) => onCreated(REQUEST_ID)),
      abortRequest: jest.fn(),
    },

    respond(status, body) {
      emitDeviceEvent('didReceiveNetworkResponse', [REQUEST_ID, status, {}]);
      emitDeviceEvent('didReceiveNetworkData', [REQUEST_ID, body]);
      emitDeviceEvent('didCompleteNetworkResponse', [REQUEST_ID, null, false]);
    },

    fail(message, { isTimeout = false } = {}) {
      emitDeviceEvent('didCompleteNetworkResponse', [REQUEST_ID, message, isTimeout]);
    },
  };
}
