import { COAST_WALK_TEXT, STARTER_FULL_TEXT, STARTER_OPENING } from './longTexts';
import { AUTHORS, createAuthor } from './sampleAuthors';
import { createImage, createVideo } from './sampleMedia';
import type { SamplePost } from './samplePost';
import { createRecord, toTextOnlyRecord } from './sampleRecord';

/** Posts that can be saved and are not in the sample library. */
export const UNSAVED_POSTS = {
  plainText: {
    record: createRecord({
      author: AUTHORS.cornerTable,
      postedAt: '2027-01-05T08:30Z',
      text: 'A good café is one where nobody asks whether you are still using the other chair.',
    }),
  },
  onePhoto: {
    record: createRecord({
      author: AUTHORS.tramWindow,
      postedAt: '2027-01-04T15:10Z',
      text: 'Line 28, just after the rain stopped.',
      media: [createImage('city-2.jpg')],
    }),
  },
  threePhotos: {
    record: createRecord({
      author: AUTHORS.sundayOven,
      postedAt: '2027-01-03T13:45Z',
      text: 'Breakfast, lunch and the reason we skipped dinner.',
      media: [createImage('food-3.jpg'), createImage('food-1.jpg'), createImage('food-2.jpg')],
    }),
  },
  widePhoto: {
    record: createRecord({
      author: AUTHORS.harbourLight,
      postedAt: '2027-01-02T16:20Z',
      text: 'First race of the year, seen from the lamp room.',
      media: [createImage('panorama-1.jpg')],
    }),
  },
  video: {
    record: createRecord({
      author: AUTHORS.northSky,
      postedAt: '2027-01-02T22:15Z',
      text: 'The clouds cleared at ten, and then this happened.',
      media: [createVideo({ durationSeconds: 154 })],
    }),
  },
  photosAndVideo: {
    record: createRecord({
      author: AUTHORS.northSky,
      postedAt: '2027-01-01T23:05Z',
      text: 'The walk in, the wait, and what we waited for.',
      media: [
        createImage('landscape-3.jpg'),
        createImage('landscape-2.jpg'),
        createVideo({ durationSeconds: 154 }),
      ],
    }),
  },
  largeVideo: {
    record: createRecord({
      author: AUTHORS.northSky,
      postedAt: '2026-12-31T23:50Z',
      text: 'Forty minutes of aurora, uncut. Put it on while you cook.',
      media: [createVideo({ durationSeconds: 2467 })],
    }),
  },
  oversizedVideo: {
    record: createRecord({
      author: AUTHORS.slowTransit,
      postedAt: '2026-12-30T20:00Z',
      text: 'The night train from end to end: all five hours of it.',
      media: [createVideo({ durationSeconds: 18_240, thumbnail: 'city-1.jpg' })],
    }),
  },
  twoLargeVideos: {
    record: createRecord({
      author: AUTHORS.northSky,
      postedAt: '2026-12-29T21:30Z',
      text: 'Two cameras, one night: the fjord and the lighthouse.',
      media: [
        createVideo({ durationSeconds: 2467 }),
        createVideo({ durationSeconds: 1805, thumbnail: 'tall-1.jpg' }),
      ],
    }),
  },
  partial: {
    record: createRecord({
      author: AUTHORS.sundayOven,
      postedAt: '2026-12-27T10:05Z',
      text: STARTER_OPENING,
      isTruncated: true,
    }),
    fullText: STARTER_FULL_TEXT,
  },
  textOnly: {
    record: createRecord({
      author: AUTHORS.tramWindow,
      postedAt: '2026-12-26T18:25Z',
      text: 'The last tram of the night crosses the viaduct at 00:42.',
      media: [createImage('city-1.jpg')],
    }),
    isTextOnlyUntilSaved: true,
  },
  alwaysTextOnly: {
    record: toTextOnlyRecord(
      createRecord({
        author: createAuthor('marginnotes', 'Margin Notes'),
        postedAt: '2026-12-25T12:00Z',
        text: 'Found a 1974 bus ticket at page 212. I hope they got to finish the book.',
      }),
    ),
  },
  veryLongText: {
    record: createRecord({
      author: AUTHORS.harbourLight,
      postedAt: '2026-12-24T09:40Z',
      text: COAST_WALK_TEXT,
    }),
  },
  rightToLeftText: {
    record: createRecord({
      author: createAuthor('daftar_safar', 'دفتر السفر', 'avatar-3.jpg'),
      postedAt: '2026-12-23T17:15Z',
      text: 'وصلنا إلى الكثبان قبل الغروب بقليل. كان الرمل دافئًا والسماء صافية، وبقينا هناك حتى ظهر القمر.',
      media: [createImage('landscape-4.jpg')],
    }),
  },
  longAuthorName: {
    record: createRecord({
      author: createAuthor(
        'branchline_1897',
        'The Society for the Preservation of Branch Lines 🚂',
        'avatar-2.jpg',
      ),
      postedAt: '2026-12-22T14:00Z',
      text: 'The annual general meeting will be held on the 10:42, in the second carriage.',
    }),
  },
  noIcon: {
    record: createRecord({
      author: createAuthor('firstdraft', 'First Draft'),
      postedAt: '2026-12-20T07:55Z',
      text: 'New here. Still looking for a picture that I like.',
    }),
  },
} satisfies Record<string, SamplePost>;
