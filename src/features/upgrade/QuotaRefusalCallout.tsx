import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { useIsQuotaFull } from './entitlementQueries';
import { FULL_QUOTA_NOTICES } from './upgradeNotices';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import type { QuotaName } from '../../domain/quota';

/** Shown in the sheet whose action a quota refused. It changes once the user has upgraded. */
export function QuotaRefusalCallout({ quotaName }: { quotaName: QuotaName }) {
  const navigation = useNavigation();
  if (useIsQuotaFull(quotaName) === false) {
    const message =
      quotaName === 'posts' ? 'You can save this post now.' : 'You can create this group now.';
    return (
      <Callout tone="success" icon={CircleCheck} title="Your limit was raised." message={message} />
    );
  }
  return (
    <Callout {...FULL_QUOTA_NOTICES[quotaName]}>
      <Button
        label="See upgrade options"
        variant="surface"
        isCompact
        onPress={() => navigation.navigate('Upgrade', { fullQuota: quotaName })}
      />
    </Callout>
  );
}
