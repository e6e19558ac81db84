import { OptionSheet } from '../../components/OptionSheet';
import { getSizeFilterLabel } from '../../features/storage/CleanupFilterCard';
import type { ScreenProps } from '../../navigation/routes';

const SIZE_OPTIONS = [undefined, 1, 5, 10, 50, 100].map(value => ({
  value,
  label: getSizeFilterLabel(value),
}));

export function SizePickerSheet({ navigation, route }: ScreenProps<'SizePicker'>) {
  return (
    <OptionSheet
      title="Size"
      subtitle="All the photos and videos of one post together."
      options={SIZE_OPTIONS}
      value={route.params.minSizeMb}
      onSelect={minSizeMb => navigation.popTo('Storage', { minSizeMb }, { merge: true })}
    />
  );
}
