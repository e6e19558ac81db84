import type { Foreground } from './foreground';
import { getStorageTotals, sumStorageTotals } from '../../../src/database/storageUsage';
import type { SqlValue } from '../../../src/services/database';
import type { Services } from '../../../src/services/services';
import type { BrowserStorage } from '../../fakes/browserStorage';
import type { DeviceState, FakeDevice } from '../../fakes/fakeDevice';
import { agePosts } from '../../samples/postTimes';

interface PhoneParts {
  device: FakeDevice;
  storage: BrowserStorage;
  services: Services;
  foreground: Foreground;
}

/** What the side panel and the browser tests can do to the phone from outside the app. */
export function createPhoneControls({ device, storage, services, foreground }: PhoneParts) {
  const { database, fileStore } = services;

  return {
    share: foreground.share,
    returnToApp: foreground.returnToApp,
    writeSnapshot: storage.writeSnapshot,
    getDeviceState: (): DeviceState => ({ ...device.state }),
    updateDevice: device.update,
    listFileNames: () => [...storage.files.keys()],
    deleteFile: fileStore.deleteFile,
    executeSql: (sql: string, parameters?: SqlValue[]) => database.execute(sql, parameters),

    async restart() {
      await storage.writeSnapshot();
      location.reload();
    },

    async agePosts(dayCount: number) {
      await agePosts(database, dayCount);
      foreground.cycleAppState();
    },

    async getStorageBytes() {
      return sumStorageTotals(await getStorageTotals(database));
    },
  };
}

export type PhoneControls = ReturnType<typeof createPhoneControls>;

declare global {
  interface Window {
    /** Set on the phone page once its library has loaded. */
    phoneControls?: PhoneControls;
  }
}
