import Smartphone from 'lucide-react-native/icons/smartphone';

import { MenuRow } from '../components/MenuRow';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScreenLayout } from '../components/ScreenLayout';
import { ScrollContent } from '../components/ScrollContent';
import { Surface } from '../components/Surface';
import { ThemedText } from '../components/ThemedText';
import { APP_VERSION } from '../domain/appVersion';
import { AppearanceCard } from '../features/settings/AppearanceCard';
import { MediaSettingsCard } from '../features/settings/MediaSettingsCard';
import { PlanCard } from '../features/settings/PlanCard';
import { useSettings } from '../features/settings/settingsQueries';
import { VendorCard } from '../features/settings/VendorCard';
import { useEntitlement } from '../features/upgrade/entitlementQueries';

export function SettingsScreen() {
  const settings = useSettings();
  const entitlement = useEntitlement();
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          variant="tab"
          title="Settings"
          subtitle={entitlement && (entitlement.isPro ? 'Pro plan' : 'Free plan')}
        />
      }
    >
      {settings && entitlement && (
        <ScrollContent>
          <PlanCard isPro={entitlement.isPro} />
          <MediaSettingsCard autoVideoLimitMb={settings.autoVideoLimitMb} />
          <AppearanceCard />
          <VendorCard adConsent={settings.adConsent} />
          <Surface>
            <MenuRow
              icon={Smartphone}
              title="On this phone only"
              subtitle="Your library is not backed up and does not move to a new phone. Uninstalling Stillpost erases it."
            />
          </Surface>
          <ThemedText variant="caption" color="onSurfaceVariant" isCentered>
            {`Stillpost ${APP_VERSION}`}
          </ThemedText>
        </ScrollContent>
      )}
    </ScreenLayout>
  );
}
