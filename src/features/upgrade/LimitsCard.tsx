import { AdActions } from './AdActions';
import { formatQuota } from './formatQuota';
import { QuotaBar } from './QuotaBar';
import { Column, Row } from '../../components/Stack';
import { Surface } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import { useServices } from '../../context/ServicesContext';
import { canEarnAdReward, type Entitlement, type Quota } from '../../domain/quota';

function QuotaRow({ label, quota }: { label: string; quota: Quota }) {
  return (
    <Column gap={8}>
      <Row isSpaced wraps>
        <ThemedText>{label}</ThemedText>
        <ThemedText variant="bodyStrong">
          {quota.limit === null ? `${formatQuota(quota)} · no limit` : formatQuota(quota)}
        </ThemedText>
      </Row>
      <QuotaBar label={label} quota={quota} />
    </Column>
  );
}

interface LimitsCardProps {
  entitlement: Entitlement;
  postQuota: Quota;
  groupQuota: Quota;
}

export function LimitsCard({ entitlement, postQuota, groupQuota }: LimitsCardProps) {
  const { rewardedAds } = useServices();
  return (
    <Surface>
      <ThemedText role="heading" variant="heading">
        Your limits
      </ThemedText>
      <QuotaRow label="Saved posts" quota={postQuota} />
      <QuotaRow label="Groups" quota={groupQuota} />
      {rewardedAds && !entitlement.isPro && (
        <AdActions rewardedAds={rewardedAds} canEarnReward={canEarnAdReward(entitlement)} />
      )}
    </Surface>
  );
}
