import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Info from 'lucide-react-native/icons/info';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Callout, type Notice } from '../../components/Callout';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { InputField } from '../../components/InputField';
import { useShowSnackbar } from '../../components/Snackbar';
import { Row } from '../../components/Stack';
import { useServices } from '../../context/ServicesContext';
import { setPastedText } from '../../database/postEdits';
import { useLibraryMutation } from '../../features/library/useLibraryMutation';
import { getWriteErrorNotice } from '../../features/library/writeErrorNotice';
import { checkFullText } from '../../features/postDetail/fullTextCheck';
import { usePost } from '../../features/posts/postQueries';
import type { ScreenProps } from '../../navigation/routes';

const EMPTY_CLIPBOARD_NOTICE: Notice = {
  tone: 'neutral',
  icon: Info,
  title: 'There is no text to paste.',
  message: 'Open the post on X and copy all of its text first.',
};

export function PasteFullTextSheet({ navigation, route }: ScreenProps<'PasteFullText'>) {
  const { postId } = route.params;
  const { clipboard } = useServices();
  const showSnackbar = useShowSnackbar();
  const fetchedText = usePost(postId)?.fetchedText ?? '';
  const [text, setText] = useState('');
  const [isClipboardEmpty, setIsClipboardEmpty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const check = useMemo(() => checkFullText(fetchedText, text), [fetchedText, text]);
  const save = useLibraryMutation(({ database }) => setPastedText(database, postId, text), {
    hasInlineError: true,
  });

  function changeText(newText: string) {
    setText(newText);
    save.reset();
  }

  async function pasteFromClipboard() {
    // An unreadable clipboard gets the same advice as an empty one.
    const clipboardText = await clipboard.readText().catch(() => '');
    setIsClipboardEmpty(clipboardText === '');
    changeText(clipboardText || text);
  }

  function handleSaved() {
    showSnackbar({ message: 'Full text saved.' });
    navigation.goBack();
  }

  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        title="Discard this text?"
        message="It hasn't been saved to the post."
        confirmLabel="Discard"
        onConfirm={() => navigation.goBack()}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }

  const inputNotice = check ?? (isClipboardEmpty ? EMPTY_CLIPBOARD_NOTICE : null);
  const notice = save.isError ? getWriteErrorNotice(save.error) : inputNotice;
  return (
    <BottomSheet
      title="Paste full text"
      subtitle="It needs to begin with the text you already saved."
      onDismissRequest={check === null ? undefined : () => setIsConfirmingDiscard(true)}
      footer={
        <>
          {notice && <Callout {...notice} />}
          <Row wraps>
            <Button
              label="Paste"
              icon={ClipboardPaste}
              variant="neutral"
              onPress={pasteFromClipboard}
              style={styles.pasteButton}
            />
            <Button
              label="Save full text"
              isDisabled={check?.tone !== 'success'}
              isBusy={save.isPending}
              onPress={() => save.mutate(undefined, { onSuccess: handleSaved })}
              style={styles.saveButton}
            />
          </Row>
        </>
      }
    >
      <InputField
        label="Full text"
        placeholder="The whole post, copied from X"
        multiline
        value={text}
        hasError={check?.tone === 'error'}
        onChangeText={changeText}
        style={styles.input}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  input: { height: 176 },
  pasteButton: { flexGrow: 1 },
  saveButton: { flexGrow: 4 },
});
