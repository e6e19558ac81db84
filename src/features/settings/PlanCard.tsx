import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { MenuRow } from '../../components/MenuRow';
import { Surface } from '../../components/Surface';
import { useQuota } from '../upgrade/entitlementQueries';
import { formatQuota } from '../upgrade/formatQuota';

export function PlanCard({ isPro }: { isPro: boolean }) {
  const navigation = useNavigation();
  const postQuota = useQuota('posts');
  const groupQuota = useQuota('groups');
  const usage =
    postQuota && groupQuota
      ? `${formatQuota(postQuota)} posts · ${formatQuota(groupQuota)} groups`
      : '';
  return (
    <Surface>
      <MenuRow
        icon={isPro ? BadgeCheck : Sparkles}
        title={isPro ? 'Stillpost Pro' : 'Upgrade to Pro'}
        subtitle={isPro ? 'Unlimited posts and groups, no ads' : usage}
        hasChevron
        onPress={() => navigation.navigate('Upgrade')}
      />
    </Surface>
  );
}
