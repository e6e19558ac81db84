import { SaveStepList } from './SaveStepList';
import { listSaveSteps, type SaveStep } from './saveSteps';
import type { OpenPrompt } from './useSaveTask';
import { VideoQualitySheet } from './VideoQualitySheet';
import { BottomSheet, ignoreDismissRequest } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Surface } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import type { SaveProgress } from '../../save/saveOptions';
import { removeUrlSchemes } from '../../utils/links';
import { AuthorLine } from '../posts/AuthorLine';

interface RunningSaveSheetProps {
  title: string;
  task: { progress: SaveProgress | null; openPrompt: OpenPrompt | null; cancel: () => void };
  /** Replaces the steps that follow from `task.progress`. */
  steps?: SaveStep[];
}

/** The progress of a save, or its Video Quality prompt. A stray tap on the scrim cancels nothing. */
export function RunningSaveSheet({ title, task, steps }: RunningSaveSheetProps) {
  const { progress, openPrompt, cancel } = task;
  if (openPrompt !== null) {
    return <VideoQualitySheet key={openPrompt.prompt.videoIndex} {...openPrompt} />;
  }
  return (
    <BottomSheet
      title={title}
      onDismissRequest={ignoreDismissRequest}
      footer={<Button label="Cancel" variant="neutral" onPress={cancel} />}
    >
      {progress !== null && (
        <Surface variant="inset">
          <AuthorLine author={{ ...progress.record.author, iconFileName: progress.iconFileName }} />
          {progress.record.text !== '' && (
            <ThemedText numberOfLines={2}>{removeUrlSchemes(progress.record.text)}</ThemedText>
          )}
        </Surface>
      )}
      <SaveStepList steps={steps ?? listSaveSteps(progress)} />
    </BottomSheet>
  );
}
