import { delay } from './delay';
import { type FakeDevice, isPaused, type PausePoint } from './fakeDevice';
import { runUntilCancelled } from '../../src/domain/cancellation';
import { SaveError } from '../../src/domain/saveError';

const CHUNK_DURATIONS_MS = { normal: 60, slow: 600 };

/**
 * Resolves when the next chunk of a response would arrive. Rejects like a real transfer when
 * `signal` aborts or the device goes offline, also while it is held at one of `pausePoints`.
 */
export async function receiveChunk(
  device: FakeDevice,
  signal: AbortSignal | undefined,
  pausePoints: PausePoint[] = [],
): Promise<void> {
  const { state } = device;
  const arrival = device
    .waitUntil(() => !state.isOnline || !isPaused(device, pausePoints))
    .then(() => waitForChunkDuration(device));
  await runUntilCancelled(() => arrival, signal);
  if (!state.isOnline) {
    throw new SaveError('Offline', 'The request failed: isOnline is false');
  }
}

async function waitForChunkDuration({ state }: FakeDevice): Promise<void> {
  if (state.connectionSpeed !== 'instant') {
    await delay(CHUNK_DURATIONS_MS[state.connectionSpeed]);
  }
}
