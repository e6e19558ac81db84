import type { Option } from '../../components/SegmentedControl';
import type { TextSize, ThemeMode } from '../../theme/AppearanceProvider';

export const THEME_OPTIONS: Option<ThemeMode>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export const TEXT_SIZE_OPTIONS: Option<TextSize>[] = [
  { value: 'small', label: 'Small' },
  { value: 'standard', label: 'Standard' },
  { value: 'large', label: 'Large' },
  { value: 'largest', label: 'Largest' },
];
