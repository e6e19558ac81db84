import { createDatabase } from '../../../src/database/createDatabase';
import { findPostIdBySourceId } from '../../../src/database/postReads';
import type { Services } from '../../../src/services/services';
import { createBlobFileStore } from '../../fakes/blobFileStore';
import type { BrowserStorage } from '../../fakes/browserStorage';
import { createFakeBilling } from '../../fakes/fakeBilling';
import type { FakeDevice } from '../../fakes/fakeDevice';
import {
  createFakeClipboard,
  createFakeLinkOpener,
  createFakeNetworkMonitor,
  createFakePreferenceStore,
} from '../../fakes/fakeDeviceServices';
import { createFakeRewardedAds } from '../../fakes/fakeRewardedAds';
import { createFaultyConnection } from '../../fakes/faultyConnection';
import { createSamplePostSource } from '../../fakes/samplePostSource';

export function createPreviewServices(device: FakeDevice, storage: BrowserStorage): Services {
  const { state } = device;
  const database = createDatabase(createFaultyConnection(device, storage.connection));
  const isPostSaved = async (sourcePostId: string) =>
    (await findPostIdBySourceId(database, sourcePostId)) !== null;

  return {
    database,
    fileStore: createBlobFileStore(device, storage.files, storage.scheduleSnapshot),
    postSource: createSamplePostSource(device, isPostSaved),
    networkMonitor: createFakeNetworkMonitor(device),
    clipboard: createFakeClipboard(device),
    linkOpener: createFakeLinkOpener(device),
    preferenceStore: createFakePreferenceStore(device),
    billing: state.hasVendor ? createFakeBilling(state) : null,
    rewardedAds: state.hasVendor ? createFakeRewardedAds(state) : null,
  };
}
