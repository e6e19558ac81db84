import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { IconCircle } from './IconCircle';
import { PressableArea } from './PressableArea';
import { Spinner } from './Spinner';
import { Row } from './Stack';
import { ThemedIcon } from './ThemedIcon';
import { TitleBlock } from './TitleBlock';
import { CONTROL_SIZE } from '../theme/tokens';

interface MenuRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  /** Without it the row is a label, for example of a control below it. */
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isBusy?: boolean;
}

export function MenuRow({
  icon,
  title,
  subtitle,
  onPress,
  hasChevron,
  isDestructive,
  isBusy,
}: MenuRowProps) {
  const content = (
    <Row gap={12} style={styles.row}>
      <IconCircle icon={icon} tone={isDestructive ? 'error' : 'primary'} />
      <TitleBlock title={title} subtitle={subtitle} color={isDestructive ? 'error' : 'onSurface'} />
      {isBusy && <Spinner />}
      {hasChevron && <ThemedIcon icon={ChevronRight} />}
    </Row>
  );
  if (onPress === undefined) {
    return content;
  }
  return (
    <PressableArea disabled={isBusy} onPress={onPress}>
      {content}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_SIZE.touchTarget },
});
