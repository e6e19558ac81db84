import { useState } from 'react';

export interface Playback {
  isPaused: boolean;
  isMuted: boolean;
  isFullScreen: boolean;
  positionMs: number;
  durationMs: number;
}

export type UpdatePlayback = (change: Partial<Playback>) => void;

/** The state that outlives a player, so that playback continues when the player is mounted again. */
export function usePlayback(durationMs: number | null): [Playback, UpdatePlayback] {
  const [playback, setPlayback] = useState<Playback>({
    isPaused: false,
    isMuted: false,
    isFullScreen: false,
    positionMs: 0,
    durationMs: durationMs ?? 0,
  });
  return [playback, change => setPlayback(current => ({ ...current, ...change }))];
}
