import type { LucideIcon } from 'lucide-react-native';
import {
  type ReactNode,
  type RefObject,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { PressableArea } from './PressableArea';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { useAppearance } from '../theme/appearance';
import { type Tone, TONES } from '../theme/palettes';
import { CORNER, SPACE } from '../theme/tokens';

const ACTION_WIDTH = 92;

export interface RowAction {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
}

interface SwipeActionsProps {
  /** A recycled row closes when this changes. */
  rowKey: string;
  actions: RowAction[];
  /** While `isRevealed` is true, the row must ignore presses: releasing a swipe also fires one. */
  children: (isRevealed: boolean) => ReactNode;
}

/** The row that was swiped last. Swiping another closes it, so that one row at most is open. */
let lastSwipedRef: RefObject<SwipeableMethods | null> | null = null;

/** The props that offer a row's swipe actions to a screen reader. */
export function getAccessibilityActionProps(actions: RowAction[]) {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: (event: { nativeEvent: { actionName: string } }) =>
      actions.find(({ label }) => label === event.nativeEvent.actionName)?.onPress(),
  };
}

/** Reveals `actions` when its child is swiped to the left. A swipe never runs an action by itself. */
export function SwipeActions({ rowKey, actions, children }: SwipeActionsProps) {
  const { colors } = useAppearance();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  const resetRow = useEffectEvent(() => {
    if (isRevealed) {
      swipeableRef.current?.reset();
      // Only `close` disables the tap-to-close gesture, which would cancel presses on the next post.
      swipeableRef.current?.close();
      setIsRevealed(false);
    }
  });
  useEffect(() => resetRow(), [rowKey]);

  // A new callback would make the swipeable rebuild its worklets each time the row is recycled.
  const handleClose = useCallback(() => setIsRevealed(false), []);
  const handleOpenStart = useCallback(() => {
    if (lastSwipedRef !== swipeableRef) {
      lastSwipedRef?.current?.close();
      lastSwipedRef = swipeableRef;
    }
    setIsRevealed(true);
  }, []);

  const renderActions = () => (
    <View style={[styles.actions, { width: actions.length * (ACTION_WIDTH + SPACE[8]) }]}>
      {isRevealed &&
        actions.map(({ label, icon, tone, onPress }) => (
          <PressableArea
            key={label}
            onPress={() => {
              swipeableRef.current?.close();
              onPress();
            }}
            style={[styles.action, { backgroundColor: colors[TONES[tone].background] }]}
          >
            <ThemedIcon icon={icon} size={22} color={TONES[tone].foreground} />
            <ThemedText
              variant="badge"
              color={TONES[tone].foreground}
              isCentered
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </ThemedText>
          </PressableArea>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={SPACE[32]}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={handleOpenStart}
      onSwipeableWillOpen={handleOpenStart}
      onSwipeableClose={handleClose}
      containerStyle={styles.container}
    >
      {children(isRevealed)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actions: { flexDirection: 'row', gap: SPACE[8], paddingLeft: SPACE[8] },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE[4],
    borderRadius: CORNER.card,
  },
});
