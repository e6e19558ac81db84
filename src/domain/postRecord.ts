/** A post as the source returns it, before anything is downloaded or stored. */
export interface PostRecord {
  /** X's numeric id. It exceeds 2^53, so it is always a string. */
  sourcePostId: string;
  sourceUrl: string;
  author: AuthorRecord;
  text: string;
  /** True when `text` is only the opening of a longer post. */
  isTruncated: boolean;
  /** True when the source did not give the post's media, as oEmbed never does. `media` is empty. */
  isTextOnly: boolean;
  /** ISO 8601, UTC. */
  postedAt: string;
  media: MediaRecord[];
  quote: Quote | null;
  pollChoices: PollChoice[];
}

export interface AuthorRecord {
  /** X's numeric id; null in an oEmbed record. */
  sourceAuthorId: string | null;
  handle: string;
  name: string;
  /** URLs of the same icon, preferred size first; empty when the source gives none. */
  iconUrls: string[];
}

export type MediaRecord = ImageRecord | VideoRecord;

interface MediaRecordBase {
  width: number;
  height: number;
  altText: string | null;
}

export interface ImageRecord extends MediaRecordBase {
  kind: 'image';
  /** URLs of the same image, preferred size first. */
  urls: string[];
}

export interface VideoRecord extends MediaRecordBase {
  kind: 'video';
  isGif: boolean;
  durationMs: number | null;
  thumbnailUrl: string;
  /** MP4 variants, highest bitrate first. */
  variants: VideoVariant[];
}

export interface VideoVariant {
  url: string;
  width: number;
  height: number;
  /** Bitrate × duration; null when the source gives neither, as for a GIF. */
  estimatedBytes: number | null;
}

export interface Quote {
  authorName: string;
  authorHandle: string;
  text: string;
  sourceUrl: string;
}

export interface PollChoice {
  label: string;
  voteCount: number;
}
