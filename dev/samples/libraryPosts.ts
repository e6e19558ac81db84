import { NIGHT_TRAIN_FULL_TEXT, NIGHT_TRAIN_OPENING } from './longTexts';
import { AUTHORS } from './sampleAuthors';
import { createGif, createImage, createVideo } from './sampleMedia';
import type { SamplePost } from './samplePost';
import { createRecord } from './sampleRecord';

export const GROUP_NAMES = ['Trips', 'Recipes', 'Long reads'] as const;

/** A sample post with what the reader did after saving it. */
export interface LibraryPost extends SamplePost {
  isFavourite?: boolean;
  memo?: string;
  groupName?: (typeof GROUP_NAMES)[number];
  isMediaRemoved?: boolean;
}

/** The sample library, most recently saved first. */
export const LIBRARY_POSTS = {
  threePhotos: {
    record: createRecord({
      author: AUTHORS.ridgeline,
      postedAt: '2027-01-03T07:12Z',
      text: 'Four mornings, four kinds of light. The fog only lifted for about ten minutes on the last one.',
      media: [
        createImage('landscape-1.jpg'),
        createImage('landscape-2.jpg'),
        createImage('landscape-3.jpg'),
      ],
    }),
    isFavourite: true,
    memo: 'Try the east trail in October. Hut opens at five.',
    groupName: 'Trips',
  },
  partial: {
    record: createRecord({
      author: AUTHORS.slowTransit,
      postedAt: '2026-12-28T22:40Z',
      text: NIGHT_TRAIN_OPENING,
      isTruncated: true,
    }),
    fullText: NIGHT_TRAIN_FULL_TEXT,
    groupName: 'Long reads',
  },
  video: {
    record: createRecord({
      author: AUTHORS.northSky,
      postedAt: '2026-12-21T21:05Z',
      text: 'Last night over the fjord, in real time.',
      media: [createVideo({ durationSeconds: 134 })],
    }),
  },
  twoPhotos: {
    record: createRecord({
      author: AUTHORS.komugi,
      postedAt: '2026-12-19T11:30Z',
      text: '寒い日の醤油ラーメン。スープは鶏がらと昆布で三時間。',
      media: [createImage('food-1.jpg'), createImage('food-2.jpg')],
    }),
    isFavourite: true,
    memo: 'recipe idea for New Year',
    groupName: 'Recipes',
  },
  onePhoto: {
    record: createRecord({
      author: AUTHORS.sundayOven,
      postedAt: '2026-12-13T09:20Z',
      text: 'The citrus tart recipe, since so many of you asked. Chill the dough twice.',
      media: [createImage('food-2.jpg')],
    }),
    groupName: 'Recipes',
  },
  videoNotSaved: {
    record: createRecord({
      author: AUTHORS.slowTransit,
      postedAt: '2026-12-10T19:45Z',
      text: 'The whole crossing from the driver’s cab, viaduct to terminus, with no cuts.',
      media: [createVideo({ durationSeconds: 2467, thumbnail: 'city-1.jpg' })],
    }),
    groupName: 'Long reads',
  },
  fourPhotos: {
    record: createRecord({
      author: AUTHORS.ridgeline,
      postedAt: '2026-12-06T08:02Z',
      text: 'A year of early starts, one picture a season. Route notes at https://ridgeline.example/fog',
      media: [
        createImage('landscape-4.jpg'),
        createImage('landscape-2.jpg'),
        createImage('landscape-3.jpg'),
        createImage('landscape-1.jpg'),
      ],
    }),
    groupName: 'Trips',
  },
  poll: {
    record: createRecord({
      author: AUTHORS.komugi,
      postedAt: '2026-12-01T03:00Z',
      text: '一月の限定メニュー、どれが食べたいですか？',
      pollChoices: [
        { label: '味噌バターラーメン', voteCount: 1284 },
        { label: '柚子塩つけ麺', voteCount: 972 },
        { label: '鍋焼きうどん', voteCount: 431 },
      ],
    }),
  },
  tallPhoto: {
    record: createRecord({
      author: AUTHORS.harbourLight,
      postedAt: '2026-11-27T23:18Z',
      text: 'No moon, no wind, and the lamp turning every twelve seconds.',
      media: [createImage('tall-1.jpg')],
    }),
    isFavourite: true,
  },
  quoteWithWidePhoto: {
    record: createRecord({
      author: AUTHORS.ridgeline,
      postedAt: '2026-11-22T16:34Z',
      text: 'Took this advice and walked the last mile. Worth every step.',
      media: [createImage('panorama-1.jpg')],
      quote: {
        authorName: AUTHORS.harbourLight.name,
        authorHandle: AUTHORS.harbourLight.handle,
        text: 'Get off the bus one stop early. The bay only shows itself from the cliff path.',
        sourceUrl: 'https://x.com/harbourlight/status/2090815534217830400',
      },
    }),
    groupName: 'Long reads',
  },
  mixedMedia: {
    record: createRecord({
      author: AUTHORS.tramWindow,
      postedAt: '2026-11-15T18:50Z',
      text: 'Same holiday, two windows: the tram on Monday and the cabin on Friday.',
      media: [createImage('city-2.jpg'), createVideo({ durationSeconds: 6 })],
    }),
    groupName: 'Trips',
  },
  gifWithoutText: {
    record: createRecord({
      author: AUTHORS.komugi,
      postedAt: '2026-11-11T13:11Z',
      text: '',
      media: [createGif()],
    }),
  },
  textOnly: {
    record: createRecord({
      author: AUTHORS.cornerTable,
      postedAt: '2026-11-04T08:15Z',
      text: 'Yesterday’s croissants, almond cream, twelve minutes in a hot oven, and the whole recipe fits on the back of a receipt.',
      media: [createImage('food-3.jpg')],
    }),
    isTextOnlyUntilSaved: true,
    groupName: 'Recipes',
  },
  mediaRemoved: {
    record: createRecord({
      author: AUTHORS.ridgeline,
      postedAt: '2026-10-18T17:27Z',
      text: 'Three days across the dunes. Carry twice the water you think you need, and start before sunrise.',
      media: [createImage('landscape-4.jpg')],
    }),
    memo: 'Ask about the guide in March.',
    isMediaRemoved: true,
  },
} satisfies Record<string, LibraryPost>;
