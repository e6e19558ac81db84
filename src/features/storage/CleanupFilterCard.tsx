import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';

import { Chip } from '../../components/Chip';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column, Row } from '../../components/Stack';
import { Surface } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import type { CleanupFilter } from '../../database/cleanup';

const DAYS_LABEL = 'Not viewed for (days)';
const DAY_OPTIONS = [undefined, 30, 90, 180, 365].map(value => ({
  value,
  label: String(value ?? 'Any'),
}));

export function getSizeFilterLabel(minSizeMb: number | undefined): string {
  return minSizeMb === undefined ? 'Any size' : `Over ${minSizeMb} MB`;
}

interface CleanupFilterCardProps {
  filter: CleanupFilter;
  onChange: (filter: CleanupFilter) => void;
}

export function CleanupFilterCard({ filter, onChange }: CleanupFilterCardProps) {
  const navigation = useNavigation();
  const { notViewedDays, hasVideo, minSizeMb } = filter;
  return (
    <Surface>
      <ThemedText role="heading" variant="heading">
        Clean up
      </ThemedText>
      <Column gap={8}>
        <ThemedText variant="caption" color="onSurfaceVariant">
          {DAYS_LABEL}
        </ThemedText>
        <SegmentedControl
          label={DAYS_LABEL}
          options={DAY_OPTIONS}
          value={notViewedDays}
          onChange={days => onChange({ ...filter, notViewedDays: days })}
        />
      </Column>
      <Row wraps>
        <Chip
          label="Has video"
          icon={Video}
          isSelected={hasVideo}
          onPress={() => onChange({ ...filter, hasVideo: !hasVideo })}
        />
        <Chip
          kind="menu"
          label={getSizeFilterLabel(minSizeMb)}
          isSelected={minSizeMb !== undefined}
          onPress={() => navigation.navigate('SizePicker', { minSizeMb })}
        />
      </Row>
    </Surface>
  );
}
