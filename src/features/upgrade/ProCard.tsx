import BadgeCheck from 'lucide-react-native/icons/badge-check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import { StyleSheet, View } from 'react-native';

import { PurchaseActions } from './PurchaseActions';
import { NO_VENDOR_NOTICE, PRO_ACTIVE_NOTICE } from './upgradeNotices';
import { Callout } from '../../components/Callout';
import { MenuRow } from '../../components/MenuRow';
import { Column } from '../../components/Stack';
import { Surface } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import { useServices } from '../../context/ServicesContext';
import { SPACE } from '../../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../../theme/useThemedStyles';

function ProCardFooter({ isPro }: { isPro: boolean }) {
  const { billing } = useServices();
  if (isPro) {
    return <Callout {...PRO_ACTIVE_NOTICE} />;
  }
  return billing ? <PurchaseActions billing={billing} /> : <Callout {...NO_VENDOR_NOTICE} />;
}

export function ProCard({ isPro }: { isPro: boolean }) {
  const styles = useThemedStyles(themedStyles);
  return (
    <Surface style={styles.card}>
      <View style={styles.topEdge} />
      <Column gap={4}>
        <ThemedText variant="badge" color="onPrimaryContainer" style={styles.overline}>
          STILLPOST PRO
        </ThemedText>
        <ThemedText role="heading" variant="headline">
          {isPro ? 'You have Pro' : 'Keep every post'}
        </ThemedText>
      </Column>
      <Column gap={8}>
        <MenuRow icon={InfinityIcon} title="Unlimited posts and groups" />
        <MenuRow icon={MegaphoneOff} title="No ads" />
        <MenuRow icon={BadgeCheck} title="Pay once, no subscription" />
      </Column>
      <ProCardFooter isPro={isPro} />
    </Surface>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    card: { overflow: 'hidden', paddingTop: SPACE[24], paddingHorizontal: 20 },
    topEdge: { ...StyleSheet.absoluteFill, height: 4, backgroundColor: colors.primary },
    overline: { letterSpacing: 0.6 },
  }),
);
