import { useEffect, useRef, useState } from 'react';

import { getPostQuota } from '../../database/entitlement';
import type { Post } from '../../domain/post';
import type { Quota } from '../../domain/quota';
import { type SaveError, toSaveError } from '../../domain/saveError';
import { openLibrary } from '../../mediaFiles/openLibrary';
import { type SaveProgress, skipVideo } from '../../save/saveOptions';
import { savePost } from '../../save/savePost';
import type { ShareSession } from '../../services/device';
import type { SaveServices } from '../../services/services';

export type ShareState =
  | { status: 'saving'; progress: SaveProgress | null }
  | { status: 'saved'; post: Post; quota: Quota | null }
  | { status: 'failed'; error: SaveError }
  | { status: 'libraryUnavailable' };

async function saveSharedPost(
  services: SaveServices,
  session: ShareSession,
  signal: AbortSignal,
  onProgress: (progress: SaveProgress) => void,
): Promise<ShareState> {
  try {
    await openLibrary(services);
  } catch {
    // The app's start-up screen names the cause.
    return { status: 'libraryUnavailable' };
  }
  try {
    // An unreadable share is reported as one without a link.
    const linkText = await session.getSharedText().catch(() => '');
    // The card never prompts: a video that needs a choice is left for "Retry video".
    const post = await savePost(services, linkText, {
      signal,
      onProgress,
      chooseVideoVariant: skipVideo,
    });
    // The post is committed, so a failure to count only hides the counter.
    const quota = await getPostQuota(services.database).catch(() => null);
    return { status: 'saved', post, quota };
  } catch (error) {
    return { status: 'failed', error: toSaveError(error) };
  }
}

/** Saves the shared link once. Unmounting cancels the save. */
export function useShareSave(services: SaveServices, session: ShareSession) {
  const [state, setState] = useState<ShareState>({ status: 'saving', progress: null });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    saveSharedPost(services, session, controller.signal, progress =>
      setState({ status: 'saving', progress }),
    ).then(setState);
    return () => controller.abort();
  }, [services, session]);

  return { state, cancelSave: () => controllerRef.current?.abort() };
}
