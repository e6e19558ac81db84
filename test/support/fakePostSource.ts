import type { PostRecord } from '../../src/domain/postRecord';
import { SaveError, type SaveErrorKind } from '../../src/domain/saveError';
import type { PostSource } from '../../src/services/postSource';

export interface FakePostSource extends PostSource {
  readonly requestedIds: string[];
  /** Serves `record` for its own id, or for `requestedId` as X does for a repost. */
  setRecord(record: PostRecord, requestedId?: string): void;
  failFetch(sourcePostId: string, kind: SaveErrorKind): void;
}

/** An id that has not been set is `NotFound`. */
export function createFakePostSource(): FakePostSource {
  const outcomesById = new Map<string, PostRecord | SaveErrorKind>();
  const requestedIds: string[] = [];
  return {
    requestedIds,
    setRecord: (record, requestedId = record.sourcePostId) => outcomesById.set(requestedId, record),
    failFetch: (sourcePostId, kind) => outcomesById.set(sourcePostId, kind),

    async fetch(_handle, sourcePostId, signal) {
      requestedIds.push(sourcePostId);
      const outcome = signal?.aborted
        ? 'Cancelled'
        : (outcomesById.get(sourcePostId) ?? 'NotFound');
      if (typeof outcome === 'string') {
        throw new SaveError(outcome, `Injected failure of post ${sourcePostId}`);
      }
      return outcome;
    },
  };
}
