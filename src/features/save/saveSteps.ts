import type { VideoVariant } from '../../domain/postRecord';
import type { SaveProgress, VideoProgress } from '../../save/saveOptions';
import { formatBytes } from '../../utils/format';

export interface SaveStep {
  label: string;
  detail?: string;
  /** From 0 to 1. */
  fraction: number;
  /** The step's share of the progress bar, relative to the other steps. */
  weight: number;
}

/** "720p" for 1280 × 720 and for 720 × 1280. */
export function getQualityLabel({ width, height }: VideoVariant): string {
  return `${Math.min(width, height)}p`;
}

/** `progress` is null until the download starts. */
export function getVideoStep(progress: VideoProgress | null): SaveStep {
  const weight = 6;
  if (progress === null) {
    return { label: 'Video', fraction: 0, weight };
  }
  const { videoIndex, videoCount, variant, receivedBytes, expectedBytes } = progress;
  const name = videoCount > 1 ? `Video ${videoIndex + 1} of ${videoCount}` : 'Video';
  const total = expectedBytes ? ` of ${formatBytes(expectedBytes)}` : '';
  // An estimate can be too low, so only the commit ends the step.
  const fileFraction = expectedBytes ? Math.min(receivedBytes / expectedBytes, 0.99) : 0;
  return {
    label: `${name}, ${getQualityLabel(variant)}`,
    detail: `${formatBytes(receivedBytes)}${total}`,
    fraction: (videoIndex + fileFraction) / videoCount,
    weight,
  };
}

/** `progress` is null until the record has been fetched. */
export function listSaveSteps(progress: SaveProgress | null): SaveStep[] {
  const steps: SaveStep[] = [{ label: 'Text and author', fraction: progress ? 1 : 0, weight: 1 }];
  if (progress === null) {
    return steps;
  }
  const { record, savedImageCount, video } = progress;
  const imageCount = record.media.filter(item => item.kind === 'image').length;
  if (imageCount > 0) {
    const detail = `${savedImageCount} of ${imageCount}`;
    steps.push({ label: 'Photos', detail, fraction: savedImageCount / imageCount, weight: 3 });
  }
  if (record.media.some(item => item.kind === 'video')) {
    steps.push(getVideoStep(video));
  }
  return steps;
}

export function getTotalFraction(steps: SaveStep[]): number {
  const totalWeight = steps.reduce((total, step) => total + step.weight, 0);
  return steps.reduce((total, step) => total + step.fraction * step.weight, 0) / totalWeight;
}
