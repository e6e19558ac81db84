import { createContext, type ReactNode, useContext, useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { useShowSnackbar } from './Snackbar';
import { TIMING } from '../theme/tokens';

const HiddenFractionContext = createContext<SharedValue<number> | null>(null);

/** The part of the sheet's height that is below the screen edge, from 0 to 1. */
export function useSheetHiddenFraction(): SharedValue<number> {
  const hiddenFraction = useContext(HiddenFractionContext);
  if (hiddenFraction === null) {
    throw new Error('useSheetHiddenFraction requires a SheetRoute');
  }
  return hiddenFraction;
}

/** Slides in once per route, so a route can swap one `BottomSheet` for another without a new entrance. */
export function SheetRoute({ children }: { children: ReactNode }) {
  const hiddenFraction = useSharedValue(1);
  useEffect(() => {
    hiddenFraction.set(withTiming(0, TIMING));
  }, [hiddenFraction]);

  // A snackbar would cover the sheet's buttons.
  const showSnackbar = useShowSnackbar();
  useEffect(() => showSnackbar(null), [showSnackbar]);

  return <HiddenFractionContext value={hiddenFraction}>{children}</HiddenFractionContext>;
}
