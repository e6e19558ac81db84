import type { StyleProp, ViewStyle } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { isQuotaFull, type Quota } from '../../domain/quota';

interface QuotaBarProps {
  label: string;
  quota: Quota;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for an unlimited quota. */
export function QuotaBar({ label, quota, style }: QuotaBarProps) {
  if (quota.limit === null) {
    return null;
  }
  return (
    <ProgressBar
      label={label}
      fraction={quota.usedCount / quota.limit}
      color={isQuotaFull(quota) ? 'favourite' : 'primary'}
      style={style}
    />
  );
}
