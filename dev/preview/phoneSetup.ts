import type { DeviceState } from '../fakes/fakeDevice';
import type { LibraryOptions } from '../samples/seedLibrary';

/** A fresh installation of the app. It replaces the stored library and the device state. */
export interface PhoneSetup extends LibraryOptions {
  device?: Partial<DeviceState>;
}

export const PHONE_PATH = '/phone.html';

export function createSetupUrl(setup: PhoneSetup): string {
  return `${PHONE_PATH}?${new URLSearchParams({ setup: JSON.stringify(setup) })}`;
}

export function parseSetupUrl(url: string): PhoneSetup | null {
  return JSON.parse(new URL(url).searchParams.get('setup') ?? 'null');
}
