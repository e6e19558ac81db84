import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { setMemo } from '../../database/postEdits';
import { MAX_MEMO_LENGTH } from '../../domain/limits';
import type { Post } from '../../domain/post';
import { countCodePoints } from '../../utils/codePoints';
import { useAppStateListener } from '../library/useAppStateListener';
import { useLibraryMutation } from '../library/useLibraryMutation';

const AUTOSAVE_DELAY_MS = 500;

/** The memo as typed. It is saved after a pause in typing, on leaving and on backgrounding. */
export function useMemoDraft(post: Post) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const draft = typedText ?? post.memo;
  const mutation = useLibraryMutation(({ database }, memo: string) =>
    setMemo(database, post.id, memo),
  );
  const length = countCodePoints(draft);
  const isTooLong = length > MAX_MEMO_LENGTH;
  const isSubmitted = typedText === null || (typedText === mutation.variables && !mutation.isError);
  const isSaved = isSubmitted && mutation.isSuccess;

  function saveDraft() {
    if (!isSubmitted && !isTooLong) {
      mutation.mutate(draft);
    }
  }

  const saveLatestDraft = useEffectEvent(saveDraft);
  useEffect(() => {
    const timer = setTimeout(() => saveLatestDraft(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => () => saveLatestDraft(), []);
  useAppStateListener(saveDraft);

  // A screen above this one can show the same post, so a covered editor follows the stored memo.
  const isFocused = useIsFocused();
  const { reset: resetMutation } = mutation;
  useEffect(() => {
    if (!isFocused && isSaved) {
      setTypedText(null);
      resetMutation();
    }
  }, [isFocused, isSaved, resetMutation]);

  return {
    draft,
    setDraft: setTypedText,
    saveDraft,
    length,
    isTooLong,
    hasFailed: mutation.isError,
    isSaved,
  };
}
