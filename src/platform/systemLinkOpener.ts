import { Linking } from 'react-native';

import type { LinkOpener } from '../services/device';

export const systemLinkOpener: LinkOpener = {
  openUrl: url => Linking.openURL(url),
};
