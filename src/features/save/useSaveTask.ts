import { useEffect, useRef, useState } from 'react';

import type { VideoVariant } from '../../domain/postRecord';
import { toSaveError } from '../../domain/saveError';
import type { SaveOptions, SaveProgress, VideoPrompt } from '../../save/saveOptions';
import type { Services } from '../../services/services';
import { useLibraryMutation } from '../library/useLibraryMutation';

export interface OpenPrompt {
  prompt: VideoPrompt;
  /** Null skips the video. */
  answer: (variant: VideoVariant | null) => void;
}

/** Runs a save or a retry and exposes its progress, prompt and error. Unmounting cancels it. */
export function useSaveTask<Result>(onSuccess: (result: Result) => void) {
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<SaveProgress | null>(null);
  const [openPrompt, setOpenPrompt] = useState<OpenPrompt | null>(null);

  function promptForVariant(prompt: VideoPrompt, signal: AbortSignal) {
    return new Promise<VideoVariant | null>(resolve => {
      const answer = (variant: VideoVariant | null) => {
        setOpenPrompt(null);
        resolve(variant);
      };
      signal.addEventListener('abort', () => answer(null));
      setOpenPrompt({ prompt, answer });
    });
  }

  type Work = (services: Services, options: SaveOptions) => Promise<Result>;
  const mutation = useLibraryMutation(
    (services, work: Work) => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setProgress(null);
      return work(services, {
        signal,
        onProgress: setProgress,
        chooseVideoVariant: prompt => promptForVariant(prompt, signal),
      });
    },
    { hasInlineError: true },
  );

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    start: (work: Work, onError?: (error: unknown) => void) =>
      mutation.mutate(work, { onSuccess, onError }),
    cancel: () => controllerRef.current?.abort(),
    clearError: mutation.reset,
    // The progress stays on screen after a success, until the sheet has closed.
    isRunning: mutation.isPending || mutation.isSuccess,
    progress,
    openPrompt,
    error: mutation.isError ? toSaveError(mutation.error) : null,
  };
}
