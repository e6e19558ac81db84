import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Divider } from '../../components/Divider';
import { MenuRow } from '../../components/MenuRow';
import { Surface } from '../../components/Surface';
import { useServices } from '../../context/ServicesContext';
import type { AdConsent } from '../../domain/settings';
import { restorePro } from '../../entitlement/purchases';
import type { Billing } from '../../services/billing';
import { useLibraryMutation } from '../library/useLibraryMutation';
import { OutcomeCallout } from '../upgrade/OutcomeCallout';
import { PURCHASE_NOTICES } from '../upgrade/upgradeNotices';

const CONSENT_LABELS: Record<AdConsent, string> = {
  granted: 'Allowed',
  denied: 'Not allowed',
  unknown: 'Not decided',
};

function RestoreRow({ billing }: { billing: Billing }) {
  const restore = useLibraryMutation(({ database }) => restorePro(database, billing), {
    hasInlineError: true,
  });
  return (
    <>
      <MenuRow
        icon={RotateCcw}
        title="Restore purchase"
        isBusy={restore.isPending}
        onPress={() => restore.mutate()}
      />
      <OutcomeCallout mutation={restore} notices={PURCHASE_NOTICES} />
    </>
  );
}

/** Restore and ad consent. A build without the vendor has no row for it. */
export function VendorCard({ adConsent }: { adConsent: AdConsent }) {
  const navigation = useNavigation();
  const { billing, rewardedAds } = useServices();
  if (billing === null && rewardedAds === null) {
    return null;
  }
  return (
    <Surface>
      {billing && <RestoreRow billing={billing} />}
      {billing && rewardedAds && <Divider />}
      {rewardedAds && (
        <MenuRow
          icon={ShieldCheck}
          title="Ads and tracking"
          subtitle={CONSENT_LABELS[adConsent]}
          hasChevron
          onPress={() => navigation.navigate('AdConsent')}
        />
      )}
    </Surface>
  );
}
