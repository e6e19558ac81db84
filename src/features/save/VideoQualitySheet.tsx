import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';

import { getQualityLabel } from './saveSteps';
import type { OpenPrompt } from './useSaveTask';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { RadioRow } from '../../components/RadioRow';
import { Column } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { MAX_VIDEO_BYTES } from '../../domain/limits';
import type { VariantRefusal, VideoPrompt } from '../../save/saveOptions';
import { formatBytes, formatDuration } from '../../utils/format';
import { Thumbnail } from '../media/Thumbnail';

const REFUSAL_LABELS: Record<VariantRefusal, string> = {
  overCap: `Over the ${formatBytes(MAX_VIDEO_BYTES)} limit`,
  overFreeSpace: 'Not enough free space',
};

function getSubtitle({ durationMs, cause, autoVideoLimitMb }: VideoPrompt): string {
  const duration = durationMs === null ? '' : `${formatDuration(durationMs)} long. `;
  return cause === 'overAutoLimit'
    ? `${duration}Every size is over your ${autoVideoLimitMb} MB auto-save size.`
    : `${duration}Choose the size to keep on this phone.`;
}

/** Starts with the best allowed variant selected. Dismissing it skips the video. */
export function VideoQualitySheet({ prompt, answer }: OpenPrompt) {
  const { options, videoIndex, videoCount } = prompt;
  const [selectedVariant, setSelectedVariant] = useState(
    options.find(option => option.refusal === null)?.variant,
  );
  const skipVideo = () => answer(null);

  return (
    <BottomSheet
      title={videoCount > 1 ? `Video ${videoIndex + 1} of ${videoCount}` : 'Video quality'}
      subtitle={getSubtitle(prompt)}
      leading={<Thumbnail fileName={prompt.thumbnailFileName} size={64} fallbackIcon={Video} />}
      onDismissRequest={skipVideo}
      footer={
        <>
          {selectedVariant && (
            <Button
              label={`Save ${getQualityLabel(selectedVariant)}`}
              onPress={() => answer(selectedVariant)}
            />
          )}
          <Button label="Skip video" variant="neutral" onPress={skipVideo} />
        </>
      }
    >
      <Column role="radiogroup" aria-label="Quality" gap={8}>
        {options.map(({ variant, refusal }) => (
          <RadioRow
            key={variant.url}
            title={getQualityLabel(variant)}
            subtitle={refusal ? REFUSAL_LABELS[refusal] : `${variant.width} × ${variant.height}`}
            detail={
              variant.estimatedBytes === null
                ? 'Size unknown'
                : `About ${formatBytes(variant.estimatedBytes)}`
            }
            isSelected={variant === selectedVariant}
            isDisabled={refusal !== null}
            onPress={() => setSelectedVariant(variant)}
          />
        ))}
      </Column>
      <ThemedText variant="caption" color="onSurfaceVariant" isCentered>
        {`${formatBytes(prompt.freeBytes)} free on this phone`}
      </ThemedText>
    </BottomSheet>
  );
}
