import type { PollChoice, Quote, VideoVariant } from './postRecord';

/** The author as they were when the post was saved. */
export interface PostAuthor {
  id: string;
  handle: string;
  name: string;
  iconFileName: string | null;
}

export type VideoSkipReason =
  'overAutoLimit' | 'overCap' | 'overFreeSpace' | 'noVariant' | 'notSelected';

export interface MediaItem {
  id: string;
  kind: 'image' | 'video';
  state: 'saved' | 'notSaved' | 'removed';
  fileName: string | null;
  bytes: number;
  width: number;
  height: number;
  altText: string | null;
  // The remaining fields apply to videos only.
  isGif: boolean;
  durationMs: number | null;
  thumbnailFileName: string | null;
  thumbnailBytes: number;
  variants: VideoVariant[];
  chosenVariantUrl: string | null;
  skipReason: VideoSkipReason | null;
}

/** What a list row needs. `text` is cut to a preview. */
export interface PostSummary {
  id: string;
  /** Increases with each save; lists are ordered and paged by it. */
  sequence: number;
  author: PostAuthor;
  text: string;
  postedAt: string;
  isPartial: boolean;
  isTextOnly: boolean;
  isFavourite: boolean;
  hasMemo: boolean;
  quote: Quote | null;
  pollChoices: PollChoice[];
  media: MediaItem[];
}

export interface Post extends PostSummary {
  sourcePostId: string;
  sourceUrl: string;
  /** The text that the source gave. It differs from `text` once the full text has been pasted. */
  fetchedText: string;
  hasPastedText: boolean;
  memo: string;
  savedAt: number;
}

/** Returns the still picture of an item: the image itself, or a video's thumbnail. */
export function getPictureFileName(item: MediaItem): string | null {
  return item.kind === 'image' ? item.fileName : item.thumbnailFileName;
}

export function getStoredFileNames(media: MediaItem[]): string[] {
  return media
    .flatMap(item => [item.fileName, item.thumbnailFileName])
    .filter(fileName => fileName !== null);
}

export function getStoredBytes(media: MediaItem[]): number {
  return media.reduce((total, item) => total + item.bytes + item.thumbnailBytes, 0);
}

/** Returns the first stored picture of a post. */
export function getCoverFileName(media: MediaItem[]): string | null {
  return media.map(getPictureFileName).find(fileName => fileName !== null) ?? null;
}

/** Width over height; 1 when the source gave no dimensions. */
export function getAspectRatio({ width, height }: MediaItem): number {
  return width > 0 && height > 0 ? width / height : 1;
}

/** True when the copy holds everything that the original had. */
export function isCompleteCopy(post: PostSummary): boolean {
  return !post.isPartial && !post.isTextOnly && post.media.every(item => item.state === 'saved');
}

/** Returns the items that have a picture or a placeholder to show. */
export function listVisibleMedia(post: PostSummary): MediaItem[] {
  return post.media.filter(item => item.state !== 'removed');
}
