import { addAdBonusSlots, setProReceipt } from '../../src/database/entitlement';
import { addPostsToGroup, createGroup } from '../../src/database/groups';
import { setFavourite, setMemo } from '../../src/database/postEdits';
import { updateRow } from '../../src/database/sql';
import { AD_REWARD_SLOTS } from '../../src/domain/quota';
import { deleteMedia } from '../../src/mediaFiles/deletion';
import { savePost } from '../../src/save/savePost';
import type { SaveServices } from '../../src/services/services';
import { FAKE_RECEIPT_ID } from '../fakes/fakeBilling';
import { generateLibrary } from './generator/generateLibrary';
import { GROUP_NAMES, LIBRARY_POSTS, type LibraryPost } from './libraryPosts';
import type { SampleFileName } from './sampleMedia';
import { skipVideo } from '../../src/save/saveOptions';
import { MS_PER_DAY } from '../../src/utils/time';

export interface LibraryOptions {
  /** A number is the total post count: the samples, above generated posts. */
  library: 'empty' | 'samples' | number;
  /** Sample links to save afterwards, in order. A video that needs a choice is skipped. */
  savedLinks?: string[];
  isPro?: boolean;
  adBonusSlots?: number;
}

const SAMPLES: LibraryPost[] = Object.values(LIBRARY_POSTS);

function saveLink(services: SaveServices, link: string) {
  return savePost(services, link, { chooseVideoVariant: skipVideo });
}

async function saveSamples(services: SaveServices, groupIdsByName: Map<string, string>) {
  const { database } = services;
  for (const [ageInDays, sample] of [...SAMPLES.entries()].reverse()) {
    const { id } = await saveLink(services, sample.record.sourceUrl);
    await updateRow(database, 'posts', id, { saved_at: Date.now() - ageInDays * MS_PER_DAY });
    await setFavourite(database, id, sample.isFavourite ?? false);
    if (sample.memo) {
      await setMemo(database, id, sample.memo);
    }
    if (sample.groupName) {
      await addPostsToGroup(database, groupIdsByName.get(sample.groupName)!, [id]);
    }
    if (sample.isMediaRemoved) {
      await deleteMedia(services, [id]);
    }
  }
}

async function addPosts(services: SaveServices, postCount: number) {
  if (postCount < SAMPLES.length) {
    throw new RangeError(`library must be at least ${SAMPLES.length}, received ${postCount}`);
  }
  const groupIdsByName = new Map<string, string>();
  for (const name of GROUP_NAMES) {
    groupIdsByName.set(name, await createGroup(services.database, name));
  }
  const generatedFiles = await generateLibrary(services.database, {
    postCount: postCount - SAMPLES.length,
    groupIds: [...groupIdsByName.values()],
  });
  await saveSamples(services, groupIdsByName);
  return generatedFiles;
}

/** Fills a new, open database. Returns the generated posts' files, which the caller must store. */
export async function seedLibrary(
  services: SaveServices,
  { library, savedLinks = [], isPro = false, adBonusSlots = 0 }: LibraryOptions,
): Promise<Map<string, SampleFileName>> {
  // Seeding as Pro allows a library over the free limit, as after a refund.
  await setProReceipt(services.database, FAKE_RECEIPT_ID);
  const generatedFiles =
    library === 'empty'
      ? new Map<string, SampleFileName>()
      : await addPosts(services, library === 'samples' ? SAMPLES.length : library);
  for (const link of savedLinks) {
    await saveLink(services, link);
  }
  await setProReceipt(services.database, isPro ? FAKE_RECEIPT_ID : null);
  for (let slotCount = 0; slotCount < adBonusSlots; slotCount += AD_REWARD_SLOTS) {
    await addAdBonusSlots(services.database);
  }
  return generatedFiles;
}
