import { AUTHORS, createAuthor } from './sampleAuthors';
import { createImage, createVideo } from './sampleMedia';
import type { SamplePost } from './samplePost';
import { createRecord } from './sampleRecord';
import { MAX_IMAGE_BYTES } from '../../src/domain/limits';
import type { SaveErrorKind } from '../../src/domain/saveError';

const QUIET_NOTES = createAuthor('quietnotes', 'Quiet Notes');

function createFetchFailure(errorKind: SaveErrorKind, postedAt: string): SamplePost {
  return { errorKind, record: createRecord({ author: QUIET_NOTES, postedAt, text: '' }) };
}

/** Posts whose save fails. */
export const FAILING_POSTS = {
  private: createFetchFailure('Private', '2026-09-01T12:00Z'),
  deleted: createFetchFailure('Deleted', '2026-09-02T12:00Z'),
  notFound: createFetchFailure('NotFound', '2026-09-03T12:00Z'),
  unavailable: createFetchFailure('Unavailable', '2026-09-04T12:00Z'),
  forbidden: createFetchFailure('Forbidden', '2026-09-05T12:00Z'),
  rateLimited: createFetchFailure('RateLimited', '2026-09-06T12:00Z'),
  unexpectedResponse: createFetchFailure('UnexpectedResponse', '2026-09-07T12:00Z'),
  timeout: createFetchFailure('Timeout', '2026-09-08T12:00Z'),
  unreachableHost: createFetchFailure('Offline', '2026-09-09T12:00Z'),
  failedImage: {
    record: createRecord({
      author: AUTHORS.ridgeline,
      postedAt: '2026-09-10T06:30Z',
      text: 'The lake before and after the wind got up.',
      media: [
        createImage('landscape-2.jpg'),
        createImage('landscape-1.jpg', { fault: 'notFound' }),
      ],
    }),
  },
  oversizedImage: {
    record: createRecord({
      author: AUTHORS.harbourLight,
      postedAt: '2026-09-11T18:10Z',
      text: 'The whole bay, stitched from two hundred frames.',
      media: [createImage('panorama-1.jpg', { reportedBytes: MAX_IMAGE_BYTES + 1 })],
    }),
  },
  failedVideo: {
    record: createRecord({
      author: AUTHORS.northSky,
      postedAt: '2026-09-12T22:45Z',
      text: 'First aurora of the season, faint but there.',
      media: [createVideo({ durationSeconds: 95, fault: 'connectionLost' })],
    }),
  },
} satisfies Record<string, SamplePost>;
