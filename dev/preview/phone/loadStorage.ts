import { openLibrary } from '../../../src/mediaFiles/openLibrary';
import { type BrowserStorage, openBrowserStorage, readSnapshot } from '../../fakes/browserStorage';
import type { FakeDevice } from '../../fakes/fakeDevice';
import { loadSampleBlob } from '../../fakes/sampleBlobs';
import { seedLibrary } from '../../samples/seedLibrary';
import { parseSetupUrl, PHONE_PATH, type PhoneSetup } from '../phoneSetup';
import { createPreviewServices } from './createPreviewServices';

async function createStorage(device: FakeDevice, setup: PhoneSetup): Promise<BrowserStorage> {
  device.reset({ connectionSpeed: 'instant' });
  const storage = await openBrowserStorage();
  const services = createPreviewServices(device, storage);
  await openLibrary(services);

  for (const [fileName, sampleFileName] of await seedLibrary(services, setup)) {
    storage.files.set(fileName, await loadSampleBlob(sampleFileName));
  }
  await storage.writeSnapshot();
  device.reset({ purchaseStatus: setup.isPro ? 'purchased' : 'notPurchased', ...setup.device });
  return storage;
}

/** Applies the setup in the page's URL. Without one, reopens the stored library or the samples. */
export async function loadStorage(device: FakeDevice): Promise<BrowserStorage> {
  const setup = parseSetupUrl(location.href);
  if (setup) {
    const storage = await createStorage(device, setup);
    // Without the setup in the URL, a reload keeps the library.
    history.replaceState(null, '', PHONE_PATH);
    return storage;
  }
  const snapshot = await readSnapshot();
  return snapshot ? openBrowserStorage(snapshot) : createStorage(device, { library: 'samples' });
}
