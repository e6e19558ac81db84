import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef } from 'react';

import type { FakeDevice } from '../../fakes/fakeDevice';
import iconUrl from '../icon.svg';
import { createSetupUrl, PHONE_PATH } from '../phoneSetup';
import { DeviceSection } from './DeviceSection';
import { LibrarySection } from './LibrarySection';
import { SampleLinksSection } from './SampleLinksSection';
import { UpgradeSection } from './UpgradeSection';

export function PreviewPage({ device }: { device: FakeDevice }) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const getPhoneWindow = () => frameRef.current?.contentWindow;
  const getControls = () => getPhoneWindow()?.phoneControls;

  return (
    <main className="page">
      <div className="phone-frame">
        <iframe ref={frameRef} title="Stillpost" src={PHONE_PATH} allow="autoplay; fullscreen" />
      </div>
      <section className="panel" aria-label="Preview controls">
        <header className="panel-header">
          <img src={iconUrl} alt="" />
          <div>
            <h1>Stillpost</h1>
            <p>
              <ShieldCheck size={16} aria-hidden />
              This preview never contacts X. Its posts and accounts are made up.
            </p>
          </div>
        </header>
        <SampleLinksSection device={device} onShare={text => getControls()?.share(text)} />
        <div className="panel-column">
          <DeviceSection device={device} />
          <LibrarySection
            onReset={setup => getPhoneWindow()?.location.replace(createSetupUrl(setup))}
            onAgePosts={dayCount => getControls()?.agePosts(dayCount)}
          />
          <UpgradeSection device={device} onRestart={() => getControls()?.restart()} />
        </div>
      </section>
    </main>
  );
}
