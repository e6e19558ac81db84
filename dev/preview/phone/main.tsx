import { createRoot } from 'react-dom/client';

import { createPreviewServices } from './createPreviewServices';
import { createForeground } from './foreground';
import { loadStorage } from './loadStorage';
import { Phone } from './Phone';
import { createPhoneControls } from './phoneControls';
import { createFakeDevice } from '../../fakes/fakeDevice';

async function startPhone() {
  const device = createFakeDevice();
  const storage = await loadStorage(device);
  const services = createPreviewServices(device, storage);
  const foreground = createForeground();

  window.phoneControls = createPhoneControls({ device, storage, services, foreground });
  createRoot(document.getElementById('root')!).render(
    <Phone services={services} device={device} foreground={foreground} />,
  );
}

startPhone();
