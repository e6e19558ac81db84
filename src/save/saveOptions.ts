import type { PostRecord, VideoVariant } from '../domain/postRecord';

export type VariantRefusal = 'overCap' | 'overFreeSpace';

export interface VariantOption {
  variant: VideoVariant;
  /** Why the variant cannot be selected; null when it can. */
  refusal: VariantRefusal | null;
}

/** The data for the Video Quality sheet. At least one option can be selected. */
export interface VideoPrompt {
  videoIndex: number;
  videoCount: number;
  durationMs: number | null;
  thumbnailFileName: string | null;
  options: VariantOption[];
  freeBytes: number;
  cause: 'overAutoLimit' | 'alwaysAsk' | 'retry';
  autoVideoLimitMb: number | null;
}

/** Resolves to the variant to download, or to null to skip the video. */
export type ChooseVideoVariant = (prompt: VideoPrompt) => Promise<VideoVariant | null>;

/** For a caller that cannot prompt. */
export const skipVideo: ChooseVideoVariant = async () => null;

export interface VideoProgress {
  videoIndex: number;
  videoCount: number;
  variant: VideoVariant;
  receivedBytes: number;
  /** The announced size, else the estimate, else null. */
  expectedBytes: number | null;
}

/** Reported from the moment the record has been fetched. */
export interface SaveProgress {
  record: PostRecord;
  iconFileName: string | null;
  savedImageCount: number;
  video: VideoProgress | null;
}

export interface SaveOptions {
  /** Called for each video that cannot be selected automatically. */
  chooseVideoVariant: ChooseVideoVariant;
  /** Saves every video as its thumbnail only. */
  skipVideos?: boolean;
  signal?: AbortSignal;
  onProgress?: (progress: SaveProgress) => void;
}
