import {
  openSample,
  openStorage,
  openTab,
  openUpgrade,
  searchPosts,
  submitSample,
} from './flows/actions';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { LIBRARY_POSTS } from '../../dev/samples/libraryPosts';
import { UNSAVED_POSTS } from '../../dev/samples/unsavedPosts';

// `npm run screenshots` audits every state in both themes; these are the main screens.
const SCREENS = {
  All: { open: page => openTab(page, 'All'), expectedText: 'Four mornings' },
  Groups: { open: page => openTab(page, 'Groups'), expectedText: 'Recipes' },
  Search: { open: page => searchPosts(page, 'recipe'), expectedText: 'idea for New Year' },
  'Post Detail': {
    open: page => openSample(page, LIBRARY_POSTS.threePhotos),
    expectedText: 'Trips',
  },
  'Video Quality': {
    open: page => submitSample(page, UNSAVED_POSTS.largeVideo),
    expectedText: 'Skip video',
  },
  Storage: { open: openStorage, expectedText: 'Select all skips' },
  Upgrade: { open: openUpgrade, expectedText: 'Buy Pro' },
};

for (const [name, { open, expectedText }] of Object.entries(SCREENS)) {
  test(`axe finds nothing serious on ${name}`, async ({ page, phone }) => {
    await phone.launch({ library: 'samples' });

    await open(page);

    await expect(page.getByText(expectedText)).toBeVisible();
    await expectAccessible(page);
  });
}
