import Sparkles from 'lucide-react-native/icons/sparkles';

import type { DeviceState, FakeDevice } from '../../fakes/fakeDevice';
import { useDeviceState } from '../useDeviceState';
import { Section, Select, Switch } from './controls';

const AD_OUTCOME_LABELS = {
  earned: 'Reward earned',
  earnedTwice: 'Reward sent twice',
  closedEarly: 'Closed early',
  unavailable: 'No ad available',
};
const PURCHASE_OUTCOME_LABELS = { purchased: 'Succeeds', cancelled: 'Cancelled', failed: 'Fails' };
const STORE_CONNECTION_LABELS = { normal: 'Online', slow: 'Slow', unreachable: 'Unreachable' };
const PURCHASE_STATUS_LABELS = {
  notPurchased: 'Not bought',
  purchased: 'Bought',
  refunded: 'Refunded',
};

interface UpgradeSectionProps {
  device: FakeDevice;
  onRestart(): void;
}

export function UpgradeSection({ device, onRestart }: UpgradeSectionProps) {
  const adOutcome = useDeviceState(device, state => state.adOutcome);
  const purchaseOutcome = useDeviceState(device, state => state.purchaseOutcome);
  const storeConnection = useDeviceState(device, state => state.storeConnection);
  const purchaseStatus = useDeviceState(device, state => state.purchaseStatus);
  const hasVendor = useDeviceState(device, state => state.hasVendor);

  // The app receives its vendors, and checks for a refund, when it starts.
  function updateAndRestart(changes: Partial<DeviceState>) {
    device.update(changes);
    onRestart();
  }

  return (
    <Section icon={Sparkles} title="Ads and purchases">
      <Select
        label="Next ad"
        value={adOutcome}
        optionLabels={AD_OUTCOME_LABELS}
        onChange={value => device.update({ adOutcome: value })}
      />
      <Select
        label="Next purchase"
        value={purchaseOutcome}
        optionLabels={PURCHASE_OUTCOME_LABELS}
        onChange={value => device.update({ purchaseOutcome: value })}
      />
      <Select
        label="Store"
        value={storeConnection}
        optionLabels={STORE_CONNECTION_LABELS}
        onChange={value => device.update({ storeConnection: value })}
      />
      <Select
        label="Pro on record"
        value={purchaseStatus}
        optionLabels={PURCHASE_STATUS_LABELS}
        onChange={value => device.update({ purchaseStatus: value })}
      />
      <Switch
        label="No vendor, as in a release"
        isOn={!hasVendor}
        onChange={isOn => updateAndRestart({ hasVendor: !isOn })}
      />
      <button
        disabled={purchaseStatus !== 'purchased'}
        onClick={() => updateAndRestart({ purchaseStatus: 'refunded' })}
      >
        Refund Pro and restart
      </button>
    </Section>
  );
}
