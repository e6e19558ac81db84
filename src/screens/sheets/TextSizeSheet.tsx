import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { OptionSheet } from '../../components/OptionSheet';
import { ThemedText } from '../../components/ThemedText';
import { getWriteErrorNotice } from '../../features/library/writeErrorNotice';
import { TEXT_SIZE_OPTIONS } from '../../features/preferences/preferenceOptions';
import { usePreferences, useSetPreference } from '../../features/preferences/usePreferences';
import type { ScreenProps } from '../../navigation/routes';

export function TextSizeSheet({ navigation }: ScreenProps<'TextSize'>) {
  const { textSize } = usePreferences();
  const setTextSize = useSetPreference('textSize');
  return (
    <OptionSheet
      title="Text size"
      options={TEXT_SIZE_OPTIONS}
      value={textSize}
      onSelect={setTextSize.mutate}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <ThemedText variant="post">
        Saved posts will look like this. Your phone's own text size applies too.
      </ThemedText>
      {setTextSize.isError && <Callout {...getWriteErrorNotice(setTextSize.error)} />}
    </OptionSheet>
  );
}
