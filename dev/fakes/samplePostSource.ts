import type { FakeDevice } from './fakeDevice';
import { receiveChunk } from './fakeNetwork';
import { SaveError } from '../../src/domain/saveError';
import type { PostSource } from '../../src/services/postSource';
import { findSamplePost } from '../samples/samplePosts';
import { toTextOnlyRecord } from '../samples/sampleRecord';

const CHUNK_COUNT = 4;

/** Answers with the sample posts. Any other id is `NotFound`. */
export function createSamplePostSource(
  device: FakeDevice,
  isPostSaved: (sourcePostId: string) => Promise<boolean>,
): PostSource {
  return {
    async fetch(_handle, sourcePostId, signal) {
      device.state.requestCount += 1;
      for (let chunk = 1; chunk <= CHUNK_COUNT; chunk++) {
        await receiveChunk(device, signal, ['fetch']);
      }

      const sample = findSamplePost(sourcePostId);
      if (!sample) {
        throw new SaveError('NotFound', `No sample post has sourcePostId ${sourcePostId}`);
      }
      if (sample.errorKind) {
        throw new SaveError(sample.errorKind, `Sample ${sourcePostId} always fails`);
      }
      const isTextOnly = sample.isTextOnlyUntilSaved && !(await isPostSaved(sourcePostId));
      return isTextOnly ? toTextOnlyRecord(sample.record) : sample.record;
    },
  };
}
