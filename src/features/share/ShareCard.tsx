import { useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ShareCardContent } from './ShareCardContent';
import { type ShareState, useShareSave } from './useShareSave';
import { Button } from '../../components/Button';
import { Surface } from '../../components/Surface';
import { useAndroidBack } from '../../components/useAndroidBack';
import { isCompleteCopy } from '../../domain/post';
import type { ShareSession } from '../../services/device';
import type { SaveServices } from '../../services/services';
import { CENTERED_COLUMN, CORNER, SPACE } from '../../theme/tokens';
import { defineThemedStyles, useThemedStyles } from '../../theme/useThemedStyles';

const CONFIRMATION_DURATION_MS = 1500;
const MESSAGE_DURATION_MS = 5000;

/** Null while the save runs. */
function getCloseDelayMs(state: ShareState): number | null {
  switch (state.status) {
    case 'saving':
      return null;
    case 'saved':
      return isCompleteCopy(state.post) ? CONFIRMATION_DURATION_MS : MESSAGE_DURATION_MS;
    case 'libraryUnavailable':
      return MESSAGE_DURATION_MS;
    case 'failed':
      // A cancelled save has deleted its files by now, so the extension's process may end.
      return state.error.kind === 'Cancelled' ? 0 : MESSAGE_DURATION_MS;
  }
}

export interface ShareCardProps {
  services: SaveServices;
  session: ShareSession;
}

/** Saves the shared post over the app that shared it, shows the result, and closes itself. */
export function ShareCard({ services, session }: ShareCardProps) {
  const styles = useThemedStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const { state, cancelSave } = useShareSave(services, session);
  const closeDelayMs = getCloseDelayMs(state);
  const isFinished = closeDelayMs !== null;
  const closeCard = () => session.close();

  useAndroidBack(isFinished ? closeCard : cancelSave);
  useEffect(() => {
    if (closeDelayMs !== null) {
      const timer = setTimeout(() => session.close(), closeDelayMs);
      return () => clearTimeout(timer);
    }
  }, [closeDelayMs, session]);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.scrim}
      contentContainerStyle={styles.content}
    >
      <Pressable
        accessible={false}
        onPress={isFinished ? closeCard : undefined}
        style={[styles.area, { paddingTop: insets.top, paddingBottom: insets.bottom + SPACE[12] }]}
      >
        <Surface role="dialog" aria-label="Save to Stillpost" style={styles.card}>
          <ShareCardContent state={state} onCancel={cancelSave} />
          {closeDelayMs === MESSAGE_DURATION_MS && (
            <Button label="Close" variant="neutral" isCompact onPress={closeCard} />
          )}
        </Surface>
      </Pressable>
    </ScrollView>
  );
}

const themedStyles = defineThemedStyles(colors =>
  StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    content: { flexGrow: 1 },
    area: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACE[12] },
    card: {
      ...CENTERED_COLUMN,
      gap: SPACE[16],
      padding: 20,
      borderRadius: CORNER.sheet,
      backgroundColor: colors.surfaceRaised,
    },
  }),
);
