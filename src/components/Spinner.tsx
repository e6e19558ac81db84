import { ActivityIndicator } from 'react-native';

import { useAppearance } from '../theme/appearance';
import type { ColorName } from '../theme/palettes';

export function Spinner({ color = 'onPrimaryContainer' }: { color?: ColorName }) {
  const { colors } = useAppearance();
  return <ActivityIndicator aria-label="In progress" size="small" color={colors[color]} />;
}
