import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useEffectEvent, useState } from 'react';

import type { VideoSkipReason } from '../../domain/post';
import { hasErrorKind } from '../../domain/saveError';
import { RetryErrorSheet } from '../../features/save/RetryErrorSheet';
import { RunningSaveSheet } from '../../features/save/RunningSaveSheet';
import { getRetryErrorNotice, isPermanentError } from '../../features/save/saveErrorNotices';
import { SKIP_REASON_MESSAGES } from '../../features/save/saveResultTexts';
import { getVideoStep } from '../../features/save/saveSteps';
import { useSaveTask } from '../../features/save/useSaveTask';
import type { ScreenProps } from '../../navigation/routes';
import { retryVideos } from '../../save/retryVideos';
import type { VideoProgress } from '../../save/saveOptions';

const TITLE = 'Retry video';

export function RetryVideoSheet({ navigation, route }: ScreenProps<'RetryVideo'>) {
  const [progress, setProgress] = useState<VideoProgress | null>(null);
  const [refusal, setRefusal] = useState<VideoSkipReason>();
  const task = useSaveTask((skipReasons: VideoSkipReason[]) => {
    const limitReason = skipReasons.find(reason => reason !== 'notSelected');
    if (limitReason === undefined) {
      navigation.goBack();
    } else {
      setRefusal(limitReason);
    }
  });

  function startRetry() {
    setProgress(null);
    task.start(
      (services, options) =>
        retryVideos(services, route.params.postId, { ...options, onProgress: setProgress }),
      error => hasErrorKind(error, 'Cancelled') && navigation.goBack(),
    );
  }

  const startFirstRetry = useEffectEvent(startRetry);
  useEffect(() => startFirstRetry(), []);

  if (refusal !== undefined) {
    const message = SKIP_REASON_MESSAGES[refusal];
    return (
      <RetryErrorSheet
        title={TITLE}
        notice={{ tone: 'warning', icon: VideoOff, title: "The video wasn't saved.", message }}
      />
    );
  }
  if (task.error !== null) {
    return (
      <RetryErrorSheet
        title={TITLE}
        notice={getRetryErrorNotice(task.error)}
        onRetry={isPermanentError(task.error) ? undefined : startRetry}
      />
    );
  }
  return <RunningSaveSheet title="Saving video" task={task} steps={[getVideoStep(progress)]} />;
}
