import { useSyncExternalStore } from 'react';

import type { DeviceState, FakeDevice } from '../fakes/fakeDevice';

/** `select` must return a primitive, because every read of the state parses a new object. */
export function useDeviceState<Value extends string | number | boolean | null | undefined>(
  device: FakeDevice,
  select: (state: DeviceState) => Value,
): Value {
  return useSyncExternalStore(device.subscribe, () => select(device.state));
}
