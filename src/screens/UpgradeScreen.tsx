import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { Callout } from '../components/Callout';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScreenLayout } from '../components/ScreenLayout';
import { ScrollContent } from '../components/ScrollContent';
import { isQuotaFull } from '../domain/quota';
import { useEntitlement, useQuota } from '../features/upgrade/entitlementQueries';
import { LimitsCard } from '../features/upgrade/LimitsCard';
import { ProCard } from '../features/upgrade/ProCard';
import { FULL_QUOTA_NOTICES } from '../features/upgrade/upgradeNotices';
import type { ScreenProps } from '../navigation/routes';

export function UpgradeScreen({ navigation, route }: ScreenProps<'Upgrade'>) {
  const fullQuota = route.params?.fullQuota;
  const entitlement = useEntitlement();
  const quotas = { posts: useQuota('posts'), groups: useQuota('groups') };

  // The sheet whose action was refused is still below this screen, with its input.
  const refusingQuota = fullQuota && quotas[fullQuota];
  const shouldReturn = useIsFocused() && refusingQuota !== undefined && !isQuotaFull(refusingQuota);
  useEffect(() => {
    if (shouldReturn) {
      navigation.goBack();
    }
  }, [shouldReturn, navigation]);

  return (
    <ScreenLayout header={<ScreenHeader title="Upgrade" />}>
      {entitlement && quotas.posts && quotas.groups && (
        <ScrollContent>
          {fullQuota && <Callout {...FULL_QUOTA_NOTICES[fullQuota]} />}
          <ProCard isPro={entitlement.isPro} />
          <LimitsCard
            entitlement={entitlement}
            postQuota={quotas.posts}
            groupQuota={quotas.groups}
          />
        </ScrollContent>
      )}
    </ScreenLayout>
  );
}
