import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { PressableArea } from './PressableArea';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { useAppearance } from '../theme/appearance';
import { type Tone, TONES } from '../theme/palettes';
import { CORNER, SPACE } from '../theme/tokens';

const ACTION_WIDTH = 84;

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

/** Closes the row that was swiped last, so that one row at most is open. */
let closeLastRow: (() => void) | null = null;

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
  const [revealedKey, setRevealedKey] = useState<string | null>(null);
  const isRevealed = revealedKey === rowKey;

  useEffect(() => {
    if (revealedKey !== null && revealedKey !== rowKey) {
      swipeableRef.current?.reset();
      // Only `close` disables the tap-to-close gesture, which would cancel presses on the next post.
      swipeableRef.current?.close();
      setRevealedKey(null);
    }
  }, [revealedKey, rowKey]);

  function handleDragStart() {
    if (!isRevealed) {
      closeLastRow?.();
    }
    closeLastRow = () => swipeableRef.current?.close();
    setRevealedKey(rowKey);
  }

  function handleClose() {
    setRevealedKey(null);
  }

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
      onSwipeableOpenStartDrag={handleDragStart}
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
