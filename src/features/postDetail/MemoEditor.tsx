import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useMemoDraft } from './useMemoDraft';
import { Button } from '../../components/Button';
import { TextEntry } from '../../components/InputField';
import { useShowSnackbar } from '../../components/Snackbar';
import { Row } from '../../components/Stack';
import { Surface } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { MAX_MEMO_LENGTH } from '../../domain/limits';
import type { Post } from '../../domain/post';
import { CONTROL_SIZE, SPACE } from '../../theme/tokens';
import { formatCount, formatNumber } from '../../utils/format';

const COUNTER_THRESHOLD = 0.9 * MAX_MEMO_LENGTH;
const UNSAVED_MESSAGE = "Your memo isn't saved.";

export function MemoEditor({ post }: { post: Post }) {
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const { draft, setDraft, saveDraft, length, isTooLong, hasFailed, isSaved } = useMemoDraft(post);
  const hasProblem = isTooLong || hasFailed;
  useAnnouncement(hasProblem ? UNSAVED_MESSAGE : null);

  usePreventRemove(useIsFocused() && hasProblem, ({ data }) =>
    showSnackbar({
      message: UNSAVED_MESSAGE,
      action: { label: 'Leave anyway', onPress: () => navigation.dispatch(data.action) },
    }),
  );

  const status = [
    hasProblem ? 'Not saved' : isSaved && 'Saved',
    length >= COUNTER_THRESHOLD && `${formatNumber(length)} / ${formatNumber(MAX_MEMO_LENGTH)}`,
  ];

  return (
    <Surface style={styles.card}>
      <Row isSpaced wraps>
        <ThemedText role="heading" variant="heading">
          Memo
        </ThemedText>
        <ThemedText variant="caption" color={hasProblem ? 'error' : 'onSurfaceVariant'}>
          {status.filter(Boolean).join(' · ')}
        </ThemedText>
      </Row>
      <TextEntry
        label="Memo"
        placeholder="Add a note. Search finds it too."
        multiline
        value={draft}
        onChangeText={setDraft}
        onBlur={saveDraft}
        style={styles.entry}
      />
      {isTooLong && (
        <ThemedText variant="caption" color="error">
          {`Too long to save. Remove ${formatCount(length - MAX_MEMO_LENGTH, 'character')}.`}
        </ThemedText>
      )}
      {hasFailed && !isTooLong && (
        <Button label="Save memo" variant="tonal" isCompact onPress={saveDraft} />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE[8] },
  entry: { minHeight: CONTROL_SIZE.touchTarget, maxHeight: 220 },
});
