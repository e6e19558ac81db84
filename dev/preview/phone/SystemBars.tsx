import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';

import type { FakeDevice } from '../../fakes/fakeDevice';
import { useDeviceState } from '../useDeviceState';

/** The status bar and the home indicator. */
export function SystemBars({ device }: { device: FakeDevice }) {
  const isOnline = useDeviceState(device, state => state.isOnline);
  const themeMode = useDeviceState(device, state => state.preferences.themeMode);
  const colorScheme = themeMode === 'system' ? undefined : themeMode;

  return (
    <div className="system-bars" style={{ colorScheme }} aria-hidden>
      <div className="status-bar">
        <time>9:41</time>
        {isOnline ? (
          <>
            <Signal size={16} strokeWidth={2.5} />
            <Wifi size={17} strokeWidth={2.5} />
          </>
        ) : (
          <Plane size={16} strokeWidth={2.25} />
        )}
        <BatteryFull size={22} />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
