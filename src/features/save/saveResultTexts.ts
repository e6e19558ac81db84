import { MAX_VIDEO_BYTES } from '../../domain/limits';
import type { Post, VideoSkipReason } from '../../domain/post';
import { formatBytes } from '../../utils/format';

export const SKIP_REASON_MESSAGES: Record<VideoSkipReason, string> = {
  overAutoLimit: 'This video is over your auto-save size.',
  overCap: `This video is over the ${formatBytes(MAX_VIDEO_BYTES)} limit.`,
  overFreeSpace: "There isn't enough free space for this video.",
  noVariant: 'X offers no file for this video.',
  notSelected: 'This video was skipped.',
};

/** Returns why the post's first unsaved video was not saved. */
export function findSkipReason(post: Post): VideoSkipReason | null {
  return post.media.find(item => item.state === 'notSaved')?.skipReason ?? null;
}

interface IncompleteCopy {
  title: string;
  cause: string;
  /** False when a retry would be refused for the same cause. */
  canBeCompleted: boolean;
}

/** Says what a saved copy lacks. Null when it is complete. */
export function describeIncompleteCopy(post: Post): IncompleteCopy | null {
  if (post.isTextOnly) {
    return {
      title: 'Saved as text only',
      cause: "X didn't provide the rest.",
      canBeCompleted: true,
    };
  }
  const skipReason = findSkipReason(post);
  if (skipReason !== null) {
    const canBeCompleted = skipReason !== 'overCap' && skipReason !== 'noVariant';
    return {
      title: 'Saved without video',
      cause: SKIP_REASON_MESSAGES[skipReason],
      canBeCompleted,
    };
  }
  if (post.isPartial) {
    return {
      title: 'Saved the opening',
      cause: 'X provides only the start of a long post.',
      canBeCompleted: true,
    };
  }
  return null;
}

export function getSavedMessage(post: Post): string {
  const description = describeIncompleteCopy(post);
  return description === null
    ? 'Saved to this phone.'
    : `${description.title}: ${description.cause}`;
}
