import { useEffect } from 'react';

import type { FakeDevice } from '../../fakes/fakeDevice';
import { useDeviceState } from '../useDeviceState';

const NOTICE_DURATION_MS = 5_000;

/** Shows the URL that a phone would have opened in its browser. */
export function LinkNotice({ device }: { device: FakeDevice }) {
  const openedUrl = useDeviceState(device, state => state.openedUrl);

  useEffect(() => {
    const timer = setTimeout(() => device.update({ openedUrl: null }), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [device, openedUrl]);

  return (
    openedUrl && (
      <div className="link-notice" role="status">
        <strong>A phone would open this in its browser</strong>
        {openedUrl}
      </div>
    )
  );
}
