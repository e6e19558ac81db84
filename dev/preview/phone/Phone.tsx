import { useSyncExternalStore } from 'react';

import type { Foreground } from './foreground';
import { HostApp } from './HostApp';
import { LinkNotice } from './LinkNotice';
import { SafeArea } from './SafeArea';
import { SystemBars } from './SystemBars';
import { useHasSystemBars } from './useHasSystemBars';
import { App } from '../../../src/app/App';
import { ShareApp } from '../../../src/app/ShareApp';
import type { Services } from '../../../src/services/services';
import type { FakeDevice } from '../../fakes/fakeDevice';

interface PhoneProps {
  services: Services;
  device: FakeDevice;
  foreground: Foreground;
}

export function Phone({ services, device, foreground }: PhoneProps) {
  const foregroundApp = useSyncExternalStore(foreground.subscribe, foreground.getApp);
  const hasSystemBars = useHasSystemBars();
  const host = foregroundApp.name === 'host' ? foregroundApp : null;

  return (
    <SafeArea hasSystemBars={hasSystemBars}>
      {/* The app stays mounted in the background, as its process does on a phone. */}
      <div className="layer" inert={host !== null} aria-hidden={host !== null}>
        <App services={services} />
      </div>
      {host && <HostApp onReturn={host.session ? undefined : foreground.returnToApp} />}
      {host?.session && (
        <div className="layer" data-testid="share-extension">
          <ShareApp
            key={host.shareId}
            services={services}
            session={host.session}
            allowFontScaling
          />
        </div>
      )}
      <LinkNotice device={device} />
      {hasSystemBars && <SystemBars device={device} />}
    </SafeArea>
  );
}
