import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const SYSTEM_BAR_INSETS = { top: 50, right: 0, bottom: 26, left: 0 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface SafeAreaProps {
  hasSystemBars: boolean;
  children: ReactNode;
}

/** Supplies what `SafeAreaProvider` measures on a phone. */
export function SafeArea({ hasSystemBars, children }: SafeAreaProps) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={hasSystemBars ? SYSTEM_BAR_INSETS : NO_INSETS}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
