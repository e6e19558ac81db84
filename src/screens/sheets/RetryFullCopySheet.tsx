import { useEffect, useEffectEvent } from 'react';

import { useShowSnackbar } from '../../components/Snackbar';
import type { Post } from '../../domain/post';
import { hasErrorKind } from '../../domain/saveError';
import { RetryErrorSheet } from '../../features/save/RetryErrorSheet';
import { RunningSaveSheet } from '../../features/save/RunningSaveSheet';
import { getRetryErrorNotice, isPermanentError } from '../../features/save/saveErrorNotices';
import { getSavedMessage } from '../../features/save/saveResultTexts';
import { useSaveTask } from '../../features/save/useSaveTask';
import type { ScreenProps } from '../../navigation/routes';
import { retryFullCopy } from '../../save/retryFullCopy';

export function RetryFullCopySheet({ navigation, route }: ScreenProps<'RetryFullCopy'>) {
  const showSnackbar = useShowSnackbar();
  const task = useSaveTask((post: Post) => {
    showSnackbar({ message: getSavedMessage(post) });
    navigation.goBack();
  });

  function startRetry(skipVideos: boolean) {
    task.start(
      (services, options) =>
        retryFullCopy(services, route.params.postId, { ...options, skipVideos }),
      error => hasErrorKind(error, 'Cancelled') && navigation.goBack(),
    );
  }

  const startFirstRetry = useEffectEvent(() => startRetry(false));
  useEffect(() => startFirstRetry(), []);

  if (task.error === null) {
    return <RunningSaveSheet title="Getting the full copy" task={task} />;
  }
  return (
    <RetryErrorSheet
      title="Retry full copy"
      notice={getRetryErrorNotice(task.error)}
      onRetry={isPermanentError(task.error) ? undefined : () => startRetry(false)}
      onSaveWithoutVideo={task.error.details.isVideoFailure ? () => startRetry(true) : undefined}
    />
  );
}
