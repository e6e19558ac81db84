import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useContentPadding } from './ScreenLayout';
import { Column } from './Stack';
import { SPACE } from '../theme/tokens';

/** The scrolling body of a screen that is not a list. It keeps a focused input above the keyboard. */
export function ScrollContent({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollViewRef);
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      focusable
      bottomOffset={SPACE[32]}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding()}
    >
      <Column gap={12}>{children}</Column>
    </KeyboardAwareScrollView>
  );
}
