import { BYTES_PER_MB } from '../../../src/domain/limits';
import type { MediaRecord, PostRecord } from '../../../src/domain/postRecord';
import { createAuthor } from '../sampleAuthors';
import {
  createImage,
  createVideo,
  IMAGE_SIZES,
  type SampleFileName,
  type SampleImageName,
} from '../sampleMedia';
import { createRecord } from '../sampleRecord';
import type { Random } from './random';
import { ENGLISH, JAPANESE, type Vocabulary } from './vocabulary';

const IMAGE_NAMES = Object.keys(IMAGE_SIZES) as SampleImageName[];
const ICON_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8] as const;
const IMAGE_COUNTS = [1, 1, 1, 2, 2, 3, 4];

const LONG_POST_PROBABILITY = 0.03;
const VIDEO_PROBABILITY = 0.1;
const IMAGES_PROBABILITY = 0.4;
const MEMO_PROBABILITY = 0.1;
const FAVOURITE_PROBABILITY = 0.1;

export interface GeneratedAuthor {
  record: PostRecord['author'];
  icon: SampleFileName;
  vocabulary: Vocabulary;
}

export interface GeneratedPost {
  record: PostRecord;
  memo: string;
  isFavourite: boolean;
}

/** Authors alternate between English and Japanese. */
export function generateAuthor(random: Random, index: number): GeneratedAuthor {
  const vocabulary = index % 2 === 0 ? ENGLISH : JAPANESE;
  const name = random.pickItem(vocabulary.nameStarts) + random.pickItem(vocabulary.nameEnds);
  const handle = `${random.pickItem(ENGLISH.nameEnds).toLowerCase()}_${index + 1}`;
  const icon = `avatar-${random.pickItem(ICON_NUMBERS)}.jpg` as const;
  return { record: createAuthor(handle, name, icon), icon, vocabulary };
}

function generateText(random: Random, vocabulary: Vocabulary): string {
  const isLong = random.nextBoolean(LONG_POST_PROBABILITY);
  const sentenceCount = isLong ? random.nextInteger(30, 100) : random.nextInteger(1, 4);
  return Array.from(
    { length: sentenceCount },
    () => random.pickItem(vocabulary.openings) + random.pickItem(vocabulary.endings),
  ).join(vocabulary.sentenceSeparator);
}

function generateMedia(random: Random): MediaRecord[] {
  if (random.nextBoolean(VIDEO_PROBABILITY)) {
    const thumbnail = random.pickItem(IMAGE_NAMES);
    return [createVideo({ durationSeconds: random.nextInteger(5, 180), thumbnail })];
  }
  const imageCount = random.nextBoolean(IMAGES_PROBABILITY) ? random.pickItem(IMAGE_COUNTS) : 0;
  return Array.from({ length: imageCount }, () =>
    createImage(random.pickItem(IMAGE_NAMES), {
      reportedBytes: random.nextInteger(0.1 * BYTES_PER_MB, 1.5 * BYTES_PER_MB),
    }),
  );
}

export function generatePost(
  random: Random,
  author: GeneratedAuthor,
  postedAt: Date,
): GeneratedPost {
  return {
    record: createRecord({
      author: author.record,
      postedAt: postedAt.toISOString(),
      text: generateText(random, author.vocabulary),
      media: generateMedia(random),
    }),
    memo: random.nextBoolean(MEMO_PROBABILITY) ? random.pickItem(author.vocabulary.memos) : '',
    isFavourite: random.nextBoolean(FAVOURITE_PROBABILITY),
  };
}
