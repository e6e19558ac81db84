import type { VariantOption, VariantRefusal, VideoPrompt } from './saveOptions';
import { BYTES_PER_MB, MAX_VIDEO_BYTES, RESERVED_FREE_BYTES } from '../domain/limits';
import type { VideoSkipReason } from '../domain/post';
import type { VideoVariant } from '../domain/postRecord';

export type VideoSelection =
  { variant: VideoVariant; autoLimitBytes: number | null } | { skipReason: VideoSkipReason };

interface SelectionRequest {
  variants: VideoVariant[];
  isGif: boolean;
  freeBytes: number;
  autoVideoLimitMb: number | null;
  /** A retry always prompts, and the auto limit does not apply to it. */
  isRetry: boolean;
  promptForVariant: (
    prompt: Pick<VideoPrompt, 'options' | 'cause' | 'freeBytes' | 'autoVideoLimitMb'>,
  ) => Promise<VideoVariant | null>;
}

function getRefusal(variant: VideoVariant, freeBytes: number): VariantRefusal | null {
  const estimatedBytes = variant.estimatedBytes ?? 0;
  if (estimatedBytes > MAX_VIDEO_BYTES) {
    return 'overCap';
  }
  return estimatedBytes > freeBytes - RESERVED_FREE_BYTES ? 'overFreeSpace' : null;
}

/** Returns the variants largest first, each with the reason why it cannot be selected. */
function listOptions(variants: VideoVariant[], freeBytes: number): VariantOption[] {
  return [...variants]
    .sort((first, second) => (second.estimatedBytes ?? 0) - (first.estimatedBytes ?? 0))
    .map(variant => ({ variant, refusal: getRefusal(variant, freeBytes) }));
}

/** A variant without an estimate is tried under any limit. "Always ask" does not apply to a GIF. */
function isAutomatic(
  variant: VideoVariant,
  isGif: boolean,
  autoLimitBytes: number | null,
): boolean {
  return autoLimitBytes === null ? isGif : (variant.estimatedBytes ?? 0) <= autoLimitBytes;
}

/** Selects the largest variant that fits the auto limit, and otherwise prompts. */
export async function selectVideoVariant(request: SelectionRequest): Promise<VideoSelection> {
  const { isGif, freeBytes, autoVideoLimitMb, isRetry } = request;
  const options = listOptions(request.variants, freeBytes);
  const allowedVariants = options
    .filter(option => option.refusal === null)
    .map(option => option.variant);
  if (allowedVariants.length === 0) {
    // The smallest variant is the closest to fitting, so its refusal is the one to report.
    return { skipReason: options.at(-1)?.refusal ?? 'noVariant' };
  }

  const autoLimitBytes = autoVideoLimitMb === null ? null : autoVideoLimitMb * BYTES_PER_MB;
  const automaticVariant = allowedVariants.find(variant =>
    isAutomatic(variant, isGif, autoLimitBytes),
  );
  if (automaticVariant !== undefined && !isRetry) {
    return { variant: automaticVariant, autoLimitBytes };
  }

  const saveCause = autoLimitBytes === null ? 'alwaysAsk' : 'overAutoLimit';
  const cause = isRetry ? 'retry' : saveCause;
  const variant = await request.promptForVariant({ options, cause, freeBytes, autoVideoLimitMb });
  if (variant === null) {
    return { skipReason: cause === 'overAutoLimit' ? 'overAutoLimit' : 'notSelected' };
  }
  return { variant, autoLimitBytes: null };
}

/** Returns the lowest of the limits on a video's real size, and the reason to record beyond it. */
export function getVideoByteLimit(freeBytes: number, autoLimitBytes: number | null) {
  const limits: { maxBytes: number; skipReason: VideoSkipReason }[] = [
    { maxBytes: MAX_VIDEO_BYTES, skipReason: 'overCap' },
    { maxBytes: freeBytes - RESERVED_FREE_BYTES, skipReason: 'overFreeSpace' },
    { maxBytes: autoLimitBytes ?? Infinity, skipReason: 'overAutoLimit' },
  ];
  return limits.reduce((lowest, limit) => (limit.maxBytes < lowest.maxBytes ? limit : lowest));
}
