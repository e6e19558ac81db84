import {
  emitDeviceEvent,
  flushPromises,
  installNativeModules,
  PLATFORMS,
} from '../../test/support/native/platform';

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('netInfoMonitor on %s', platform => {
  let type;
  let isConnected;
  let monitor;
  let fetchSpy;

  // Only Android reports reachability. NetInfo tests it from JavaScript when the value is absent.
  const getNativeState = () =>
    platform === 'android'
      ? { type, isConnected, isInternetReachable: false }
      : { type, isConnected };

  function changeConnection(nextIsConnected) {
    isConnected = nextIsConnected;
    emitDeviceEvent('netInfo.networkStatusDidChange', getNativeState());
  }

  beforeEach(() => {
    type = 'wifi';
    isConnected = true;
    fetchSpy = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('Unexpected request'));
    installNativeModules(platform, {
      RNCNetInfo: {
        configure: jest.fn(),
        addListener: jest.fn(),
        removeListeners: jest.fn(),
        getCurrentState: async () => getNativeState(),
      },
    });
    monitor = require('./netInfoMonitor').createNetInfoMonitor();
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to isOnline %s', async (nativeValue, expectedValue) => {
    isConnected = nativeValue;

    expect(await monitor.isOnline()).toBe(expectedValue);
  });

  it('is online when the connection type is unknown', async () => {
    type = 'unknown';
    isConnected = false;

    expect(await monitor.isOnline()).toBe(true);
  });

  it('detects a change for which no event was sent', async () => {
    await monitor.isOnline();

    isConnected = false;

    expect(await monitor.isOnline()).toBe(false);
  });

  it('makes no reachability request', async () => {
    await monitor.isOnline();

    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it('calls a listener when the connection is lost', async () => {
    const listener = jest.fn();
    monitor.subscribe(listener);
    await flushPromises();

    changeConnection(false);

    expect(listener).toHaveBeenLastCalledWith(false);
  });

  it('does not call a listener after it unsubscribes', async () => {
    const listener = jest.fn();
    const unsubscribe = monitor.subscribe(listener);
    await flushPromises();

    unsubscribe();
    changeConnection(false);

    expect(listener).not.toHaveBeenCalledWith(false);
  });
});
