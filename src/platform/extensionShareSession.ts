import { ShareMenuReactView } from 'react-native-share-menu';

import type { ShareSession } from '../services/device';

const LINK_ITEM_PATTERN = /^https?:\/\/\S+$/i;

/** The session of the iOS share extension. The library is not linked on Android. */
export const extensionShareSession: ShareSession = {
  async getSharedText() {
    const { data: items } = await ShareMenuReactView.data();
    const texts = items.map(item => item.data);
    // An app can share a post's link together with its text, which may link to another post.
    const links = texts.filter(text => LINK_ITEM_PATTERN.test(text));
    const otherTexts = texts.filter(text => !LINK_ITEM_PATTERN.test(text));
    return [...links, ...otherTexts].join('\n');
  },
  close: () => ShareMenuReactView.dismissExtension(),
};
