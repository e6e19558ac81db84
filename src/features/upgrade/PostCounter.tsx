import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { formatQuota } from './formatQuota';
import { QuotaBar } from './QuotaBar';
import { PressableArea } from '../../components/PressableArea';
import { ThemedText } from '../../components/ThemedText';
import { isQuotaFull, type Quota } from '../../domain/quota';
import { SPACE } from '../../theme/tokens';

/** "12 / 30 saved" with its bar. It opens Upgrade. */
export function PostCounter({ quota }: { quota: Quota }) {
  const navigation = useNavigation();
  const label = `${formatQuota(quota)} saved`;
  return (
    <PressableArea
      aria-label={label}
      accessibilityHint="Shows your limits"
      hitSlop={{ top: 18, bottom: SPACE[8] }}
      onPress={() => navigation.navigate('Upgrade')}
      style={styles.counter}
    >
      <ThemedText variant="caption" color={isQuotaFull(quota) ? 'warning' : 'onSurfaceVariant'}>
        {label}
      </ThemedText>
      <QuotaBar label="Slots used" quota={quota} style={styles.bar} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  counter: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE[8],
  },
  bar: { width: 64, flexShrink: 1 },
});
