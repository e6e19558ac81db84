import Smartphone from 'lucide-react-native/icons/smartphone';

import type { FakeDevice } from '../../fakes/fakeDevice';
import { useDeviceState } from '../useDeviceState';
import { Section, Switch } from './controls';

export function DeviceSection({ device }: { device: FakeDevice }) {
  const isOnline = useDeviceState(device, state => state.isOnline);
  const connectionSpeed = useDeviceState(device, state => state.connectionSpeed);
  const diskSpace = useDeviceState(device, state => state.diskSpace);

  return (
    <Section icon={Smartphone} title="Phone">
      <Switch
        label="Airplane mode"
        isOn={!isOnline}
        onChange={isOn => device.update({ isOnline: !isOn })}
      />
      <Switch
        label="Slow connection"
        isOn={connectionSpeed === 'slow'}
        onChange={isOn => device.update({ connectionSpeed: isOn ? 'slow' : 'normal' })}
      />
      <Switch
        label="Low free space"
        isOn={diskSpace === 'low'}
        onChange={isOn => device.update({ diskSpace: isOn ? 'low' : 'normal' })}
      />
      <Switch
        label="Full disk"
        isOn={diskSpace === 'full'}
        onChange={isOn => device.update({ diskSpace: isOn ? 'full' : 'normal' })}
      />
    </Section>
  );
}
