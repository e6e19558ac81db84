import { useNavigation } from '@react-navigation/native';
import Palette from 'lucide-react-native/icons/palette';
import Type from 'lucide-react-native/icons/type';

import { Callout } from '../../components/Callout';
import { Divider } from '../../components/Divider';
import { MenuRow } from '../../components/MenuRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Surface } from '../../components/Surface';
import { getWriteErrorNotice } from '../library/writeErrorNotice';
import { TEXT_SIZE_OPTIONS, THEME_OPTIONS } from '../preferences/preferenceOptions';
import { usePreferences, useSetPreference } from '../preferences/usePreferences';

export function AppearanceCard() {
  const navigation = useNavigation();
  const { themeMode, textSize } = usePreferences();
  const setThemeMode = useSetPreference('themeMode');
  return (
    <Surface>
      <MenuRow icon={Palette} title="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={THEME_OPTIONS}
        value={themeMode}
        onChange={setThemeMode.mutate}
      />
      {setThemeMode.isError && <Callout {...getWriteErrorNotice(setThemeMode.error)} />}
      <Divider />
      <MenuRow
        icon={Type}
        title="Text size"
        subtitle={TEXT_SIZE_OPTIONS.find(option => option.value === textSize)?.label}
        hasChevron
        onPress={() => navigation.navigate('TextSize')}
      />
    </Surface>
  );
}
