import Link from 'lucide-react-native/icons/link';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { InputField } from '../../components/InputField';
import { useShowSnackbar } from '../../components/Snackbar';
import type { Post } from '../../domain/post';
import { hasErrorKind } from '../../domain/saveError';
import { RunningSaveSheet } from '../../features/save/RunningSaveSheet';
import {
  getSaveErrorNotice,
  isLinkError,
  SAVE_ERROR_NOTICES,
} from '../../features/save/saveErrorNotices';
import { getSavedMessage } from '../../features/save/saveResultTexts';
import { useIsOnline } from '../../features/save/useIsOnline';
import { useLinkText } from '../../features/save/useLinkText';
import { useSaveTask } from '../../features/save/useSaveTask';
import { QuotaRefusalCallout } from '../../features/upgrade/QuotaRefusalCallout';
import type { ScreenProps } from '../../navigation/routes';
import { savePost } from '../../save/savePost';

export function AddPostSheet({ navigation }: ScreenProps<'AddPost'>) {
  const showSnackbar = useShowSnackbar();
  const isOnline = useIsOnline();
  const { linkText, setLinkText, isClipboardRead, isPrefilled } = useLinkText();
  const task = useSaveTask((post: Post) => {
    showSnackbar({ message: getSavedMessage(post) });
    navigation.replace('PostDetail', { postId: post.id });
  });

  function startSave(skipVideos: boolean) {
    task.start(
      (services, options) => savePost(services, linkText, { ...options, skipVideos }),
      error => {
        if (hasErrorKind(error, 'QuotaFull')) {
          navigation.navigate('Upgrade', { fullQuota: 'posts' });
        }
      },
    );
  }

  if (task.isRunning) {
    return <RunningSaveSheet title="Saving post" task={task} />;
  }

  const error = task.error?.kind === 'Cancelled' ? null : task.error;
  const { existingPostId, isVideoFailure } = error?.details ?? {};

  function renderNotice() {
    if (error?.kind === 'QuotaFull') {
      return <QuotaRefusalCallout quotaName="posts" />;
    }
    if (error) {
      return <Callout {...getSaveErrorNotice(error)} />;
    }
    return !isOnline && <Callout {...SAVE_ERROR_NOTICES.Offline} />;
  }

  function renderActions() {
    if (existingPostId !== undefined) {
      return (
        <Button
          label="Open existing"
          onPress={() => navigation.replace('PostDetail', { postId: existingPostId })}
        />
      );
    }
    const isDisabled = !isOnline || linkText.trim() === '';
    return (
      <>
        <Button
          label={isVideoFailure ? 'Try again' : 'Save post'}
          isDisabled={isDisabled}
          onPress={() => startSave(false)}
        />
        {isVideoFailure && (
          <Button
            label="Save without video"
            variant="neutral"
            isDisabled={isDisabled}
            onPress={() => startSave(true)}
          />
        )}
      </>
    );
  }

  return (
    <BottomSheet
      title="Add a post"
      subtitle={
        isPrefilled
          ? 'This link is from your clipboard.'
          : 'On X, tap Share, then Copy link, and paste it here.'
      }
      footer={renderActions()}
    >
      <InputField
        // The key remounts the field, so that it takes focus if the clipboard had no link.
        key={String(isClipboardRead)}
        autoFocus={isClipboardRead && linkText === ''}
        label="Post link"
        placeholder="x.com/name/status/123"
        icon={Link}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        value={linkText}
        hasError={error !== null && isLinkError(error)}
        onChangeText={text => {
          setLinkText(text);
          task.clearError();
        }}
        onSubmitEditing={() => startSave(false)}
      />
      {renderNotice()}
    </BottomSheet>
  );
}
