import { useState } from 'react';

import { useDeletionSize } from './postQueries';
import { Callout } from '../../components/Callout';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ProgressBar } from '../../components/ProgressBar';
import { useShowSnackbar } from '../../components/Snackbar';
import { ThemedText } from '../../components/ThemedText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { BATCH_SIZE } from '../../database/sql';
import { deleteMedia, deletePosts } from '../../mediaFiles/deletion';
import type { DeletionTarget } from '../../navigation/routes';
import { formatBytes, formatCount, formatNumber } from '../../utils/format';
import { useLibraryMutation } from '../library/useLibraryMutation';
import { getWriteErrorNotice } from '../library/writeErrorNotice';

interface DeletionSheetProps {
  postIds: string[];
  target: DeletionTarget;
  /** Closes the sheet. */
  onDeleted: () => void;
}

function getDeletionTexts(target: DeletionTarget, postCount: number, freedBytes: number) {
  const posts = formatCount(postCount, 'post');
  const freed = formatBytes(freedBytes);
  const consequence =
    freedBytes > 0 ? `This frees ${freed} and can't be undone.` : "This can't be undone.";
  const result = freedBytes > 0 ? ` ${freed} freed.` : '';
  if (target === 'media') {
    return {
      title: `Delete the media of ${posts}?`,
      message: `Photos and videos are deleted. Text, authors and memos stay. ${consequence}`,
      confirmLabel: 'Delete media',
      doneMessage: `Media deleted.${result}`,
    };
  }
  return {
    title: `Delete ${posts}?`,
    message: `Text, media and memos are deleted from this phone. ${consequence}`,
    confirmLabel: postCount === 1 ? 'Delete post' : 'Delete posts',
    doneMessage: `${posts} deleted.${result}`,
  };
}

/** Confirms a deletion with its count and the space it frees, then runs it. */
export function DeletionSheet({ postIds, target, onDeleted }: DeletionSheetProps) {
  const showSnackbar = useShowSnackbar();
  const size = useDeletionSize(postIds);
  const [processedCount, setProcessedCount] = useState(0);
  const deleteTarget = target === 'posts' ? deletePosts : deleteMedia;
  const deletion = useLibraryMutation(
    services => deleteTarget(services, postIds, setProcessedCount),
    { hasInlineError: true },
  );
  const progress = `${formatNumber(processedCount)} of ${formatNumber(postIds.length)}`;
  const showsProgress = deletion.isPending && postIds.length > BATCH_SIZE;
  const isPartlyDone = deletion.isError && processedCount > 0;
  useAnnouncement(showsProgress ? `Deleted ${progress}` : null);
  if (size === undefined) {
    return null;
  }

  const freedBytes = target === 'posts' ? size.postBytes : size.mediaBytes;
  const { doneMessage, ...texts } = getDeletionTexts(target, postIds.length, freedBytes);

  function handleDeleted() {
    showSnackbar({ message: doneMessage });
    onDeleted();
  }

  return (
    <ConfirmSheet
      {...texts}
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: handleDeleted })}
      onCancel={isPartlyDone ? onDeleted : undefined}
    >
      {showsProgress && (
        <>
          <ProgressBar label="Deleting" fraction={processedCount / postIds.length} />
          <ThemedText variant="caption" color="onSurfaceVariant" isCentered>
            {progress}
          </ThemedText>
        </>
      )}
      {deletion.isError && (
        <Callout
          {...getWriteErrorNotice(deletion.error)}
          title={isPartlyDone ? `Only ${progress} were deleted.` : 'Nothing was deleted.'}
        />
      )}
    </ConfirmSheet>
  );
}
