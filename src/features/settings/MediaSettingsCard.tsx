import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Video from 'lucide-react-native/icons/video';

import { useSetAutoVideoLimit } from './settingsQueries';
import { Divider } from '../../components/Divider';
import { MenuRow } from '../../components/MenuRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Surface } from '../../components/Surface';
import { sumStorageTotals } from '../../database/storageUsage';
import { formatBytes } from '../../utils/format';
import { useStorageTotals } from '../storage/storageQueries';

const LIMIT_TITLE = 'Auto-save video size';
const LIMIT_OPTIONS = [25, 50, 100, 200, null].map(value => ({
  value,
  label: String(value ?? 'Always ask'),
}));

export function MediaSettingsCard({ autoVideoLimitMb }: { autoVideoLimitMb: number | null }) {
  const navigation = useNavigation();
  const totals = useStorageTotals();
  const setLimit = useSetAutoVideoLimit();
  return (
    <Surface>
      <MenuRow
        icon={Video}
        title={LIMIT_TITLE}
        subtitle={
          autoVideoLimitMb === null
            ? 'You choose a quality for each video'
            : `Saves the best quality up to ${autoVideoLimitMb} MB`
        }
      />
      <SegmentedControl
        label={LIMIT_TITLE}
        options={LIMIT_OPTIONS}
        value={autoVideoLimitMb}
        onChange={setLimit.mutate}
      />
      <Divider />
      <MenuRow
        icon={HardDrive}
        title="Storage"
        subtitle={totals && `${formatBytes(sumStorageTotals(totals))} of images and videos`}
        hasChevron
        onPress={() => navigation.navigate('Storage')}
      />
    </Surface>
  );
}
