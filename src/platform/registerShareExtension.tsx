import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { extensionShareSession } from './extensionShareSession';
import appJson from '../../app.json';
import { ShareApp } from '../app/ShareApp';
import type { SaveServices } from '../services/services';

/** Registers the React root of the iOS share extension. */
export function registerShareExtension(services: SaveServices) {
  function ShareExtensionRoot() {
    // React Native's font scale is 0 in an app extension, which makes scaled text invisible.
    return (
      <SafeAreaProvider>
        <ShareApp services={services} session={extensionShareSession} allowFontScaling={false} />
      </SafeAreaProvider>
    );
  }

  AppRegistry.registerComponent(appJson.shareName, () => ShareExtensionRoot);
}
