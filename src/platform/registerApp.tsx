import { useState } from 'react';
import { AppRegistry, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createActivityShareSession, type ShareActivityProps } from './activityShareSession';
import appJson from '../../app.json';
import { App } from '../app/App';
import { ShareApp } from '../app/ShareApp';
import type { Services } from '../services/services';

/** Registers the app's React root and, on Android, the share activity's root in the same runtime. */
export function registerApp(services: Services) {
  function MainRoot() {
    return (
      <SafeAreaProvider>
        <App services={services} />
      </SafeAreaProvider>
    );
  }

  function ShareActivityRoot(props: ShareActivityProps) {
    const [session] = useState(() => createActivityShareSession(props));
    return (
      <SafeAreaProvider>
        <ShareApp services={services} session={session} allowFontScaling />
      </SafeAreaProvider>
    );
  }

  AppRegistry.registerComponent(appJson.name, () => MainRoot);
  if (Platform.OS === 'android') {
    AppRegistry.registerComponent(appJson.shareName, () => ShareActivityRoot);
  }
}
