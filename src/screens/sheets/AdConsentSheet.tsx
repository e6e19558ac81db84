import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { IconCircle } from '../../components/IconCircle';
import { ThemedText } from '../../components/ThemedText';
import type { AdConsent } from '../../domain/settings';
import { getWriteErrorNotice } from '../../features/library/writeErrorNotice';
import { useSetAdConsent } from '../../features/settings/settingsQueries';
import type { ScreenProps } from '../../navigation/routes';

export function AdConsentSheet({ navigation }: ScreenProps<'AdConsent'>) {
  const setConsent = useSetAdConsent();
  const saveConsent = (consent: AdConsent) =>
    setConsent.mutate(consent, { onSuccess: () => navigation.goBack() });
  return (
    <BottomSheet
      title="Ads and tracking"
      leading={<IconCircle icon={ShieldCheck} size={44} />}
      footer={
        <>
          <Button label="Allow ads" variant="tonal" onPress={() => saveConsent('granted')} />
          <Button label="Don't allow" variant="tonal" onPress={() => saveConsent('denied')} />
        </>
      }
    >
      <ThemedText color="onSurfaceVariant">
        An ad plays only when you ask for one to get more save slots. The ad network may then use
        identifiers of this phone to choose and measure the ad.
      </ThemedText>
      <ThemedText color="onSurfaceVariant">
        Your posts and memos are never shared. You can change your answer in Settings.
      </ThemedText>
      {setConsent.isError && <Callout {...getWriteErrorNotice(setConsent.error)} />}
    </BottomSheet>
  );
}
