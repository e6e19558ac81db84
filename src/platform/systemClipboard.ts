import NativeClipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';

import type { Clipboard } from '../services/device';

export const systemClipboard: Clipboard = {
  readText,
  readLinkText,
  writeText: text => NativeClipboard.setString(text),
};

async function readText(): Promise<string> {
  const text = await NativeClipboard.getString();
  // Android converts a clip without text, such as an image, to the string "null".
  return Platform.OS === 'android' && text === 'null' ? '' : text;
}

async function readLinkText(): Promise<string> {
  // Only iOS can detect a link without reading the text, and only iOS prompts before a read.
  if (Platform.OS === 'ios' && !(await NativeClipboard.hasWebURL())) {
    return '';
  }
  return readText();
}
