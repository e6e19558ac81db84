import {
  choosePostAction,
  dismissSheet,
  dragPointer,
  launchWithOpenPost,
  launchWithPosts,
  openSample,
  pressButton,
} from './flows/actions';
import { getButton, getHeading, getPostBody, getPostRows, getSheet } from './flows/locators';
import { getVideoTime, pinchOut } from './flows/media';
import { expect, test } from './support/fixtures';
import { waitForStableScreen } from './support/waitForStableScreen';
import { LIBRARY_POSTS } from '../../dev/samples/libraryPosts';

const { threePhotos, fourPhotos, video, gifWithoutText, partial, poll } = LIBRARY_POSTS;

test.describe('Post Detail', () => {
  test('opens a link in the system browser', async ({ page, phone }) => {
    await launchWithOpenPost(page, phone, fourPhotos);

    await page.getByRole('link', { name: 'ridgeline.example/fog' }).click();

    expect((await phone.getDeviceState()).openedUrl).toBe('https://ridgeline.example/fog');
  });

  test('shows a placeholder for a missing file', async ({
    page,
    phone,
    expectedConsoleMessages,
  }) => {
    expectedConsoleMessages.push(/ERR_FILE_NOT_FOUND/);
    await launchWithPosts(phone, threePhotos);
    const [{ file_name: fileName }] = await phone.executeSql('SELECT file_name FROM media');
    await phone.deleteFile(fileName);
    await phone.restart();

    await openSample(page, threePhotos);

    await expect(getPostBody(page).getByText('Photo missing')).toHaveCount(1);
  });

  test('opens on a full disk', async ({ page, phone, expectedConsoleMessages }) => {
    expectedConsoleMessages.push(/last_viewed_at/);
    await launchWithPosts(phone, poll);
    await expect(getButton(page, '1 / 30 saved')).toBeVisible();
    await phone.updateDevice({ diskSpace: 'full' });

    await openSample(page, poll);

    await expect(getPostBody(page)).toContainText('味噌バターラーメン48%');
  });

  test('deletes the post after a confirmation and returns to the list', async ({ page, phone }) => {
    await launchWithOpenPost(page, phone, threePhotos);

    await choosePostAction(page, 'Delete post');
    await expect(getSheet(page)).toContainText(/This frees \d+ KB/);
    await pressButton(page, 'Delete post');

    await expect(getHeading(page, 'No saved posts yet.')).toBeVisible();
    expect(await phone.listFileNames()).toEqual([]);
  });

  test('replaces a pasted text', async ({ page, phone }) => {
    await launchWithOpenPost(page, phone, partial);

    for (const [action, ending] of [
      ['Paste full text', 'Wrong ending.'],
      ['Replace pasted text', 'Right ending.'],
    ]) {
      await choosePostAction(page, action);
      await page
        .getByRole('textbox', { name: 'Full text' })
        .fill(`${partial.record.text} ${ending}`);
      await pressButton(page, 'Save full text');
    }

    await expect(getPostBody(page)).toContainText('Right ending.');
  });

  test('keeps a pasted text when its sheet and then the question are dismissed', async ({
    page,
    phone,
  }) => {
    await launchWithOpenPost(page, phone, partial);
    await pressButton(page, 'Paste full text');
    await page.getByRole('textbox', { name: 'Full text' }).fill(partial.fullText);

    await dismissSheet(page);
    await expect(getHeading(page, 'Discard this text?')).toBeVisible();
    await dismissSheet(page);

    await expect(page.getByRole('textbox', { name: 'Full text' })).toHaveValue(partial.fullText);
  });

  test('closes a sheet that is dragged down', async ({ page, phone }) => {
    await launchWithOpenPost(page, phone, poll);
    await pressButton(page, 'Post actions');
    await getHeading(page, 'Post actions').hover();
    const { x, y } = await getHeading(page, 'Post actions').boundingBox();

    await dragPointer(page, [x + 200, y], [x + 200, y + 150]);

    await expect(getSheet(page)).toBeHidden();
  });
});

test.describe('Memo', () => {
  test('is saved while typing and survives a restart', async ({ page, phone }) => {
    await launchWithOpenPost(page, phone, poll);

    await page.getByLabel('Memo').fill("Robert'); DROP TABLE posts; -- 🍜");
    await expect(page.getByText('Saved', { exact: true })).toBeVisible();
    await phone.restart();

    await openSample(page, poll);
    await expect(page.getByLabel('Memo')).toHaveValue("Robert'); DROP TABLE posts; -- 🍜");
  });

  test('edited on a second screen of the same post replaces the first draft', async ({
    page,
    phone,
  }) => {
    const memo = page.getByRole('textbox', { name: 'Memo' });
    await launchWithOpenPost(page, phone, poll);
    await memo.fill('First');
    await pressButton(page, /@komugi_kitchen$/);
    await getPostRows(page).click();

    await expect(memo).toHaveValue('First');
    await memo.fill('Second');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');

    await expect(memo).toHaveValue('Second');
  });

  test('over the limit is kept whole, and leaving needs a confirmation', async ({
    page,
    phone,
  }) => {
    await launchWithOpenPost(page, phone, poll);

    await page.getByLabel('Memo').fill('🍜'.repeat(2003));
    await pressButton(page, 'Back');

    await expect(page.getByText('Too long to save. Remove 3 characters.')).toBeVisible();
    await pressButton(page, 'Leave anyway');
    await expect(getHeading(page, 'All posts')).toBeVisible();
  });

  test('that fails to save can be saved again', async ({ page, phone }) => {
    await launchWithOpenPost(page, phone, poll);
    await phone.updateDevice({ diskSpace: 'full' });
    await page.getByLabel('Memo').fill('Order the miso');
    await expect(page.getByText('This phone is out of space.')).toBeVisible();

    await phone.updateDevice({ diskSpace: 'normal' });
    await pressButton(page, 'Save memo');

    await expect
      .poll(() => phone.executeSql('SELECT memo FROM posts'))
      .toEqual([{ memo: 'Order the miso' }]);
  });
});

test.describe('Video', () => {
  test.beforeEach(async ({ page, phone }) => {
    await launchWithOpenPost(page, phone, video);
    await pressButton(page, 'Play video');
    await expect.poll(() => getVideoTime(page)).toBeGreaterThan(0);
  });

  test('keeps a seek position in full screen', async ({ page }) => {
    await pressButton(page, 'Pause');
    const { width } = await page.getByRole('slider').boundingBox();
    await page.getByRole('slider').click({ position: { x: width * 0.8, y: 22 } });
    const seekTime = await getVideoTime(page);

    await pressButton(page, 'Full screen');

    expect(seekTime).toBeGreaterThan(3);
    await expect(getButton(page, 'Exit full screen')).toBeVisible();
    await expect.poll(() => getVideoTime(page)).toBeCloseTo(seekTime, 0);
  });

  test('mutes', async ({ page }) => {
    await pressButton(page, 'Mute');

    await expect(page.locator('video')).toHaveJSProperty('muted', true);
  });

  test('stops when the screen loses focus', async ({ page }) => {
    await pressButton(page, 'Post actions');

    await expect(page.locator('video')).toHaveCount(0);
  });
});

test('a GIF plays as a muted loop without a tap', async ({ page, phone }) => {
  await launchWithOpenPost(page, phone, gifWithoutText);

  await expect.poll(() => getVideoTime(page)).toBeGreaterThan(0);
  await expect(page.locator('video')).toHaveJSProperty('muted', true);
  await expect(page.locator('video')).toHaveJSProperty('loop', true);
});

test.describe('Gallery', () => {
  const getImageWidth = async page =>
    (await page.getByRole('img', { name: /red canoe/ }).boundingBox()).width;

  test.beforeEach(async ({ page, phone }) => {
    await launchWithOpenPost(page, phone, threePhotos);
    await pressButton(page, /red canoe/);
    await expect(page.getByText('2 / 3')).toBeVisible();
    await waitForStableScreen(page);
  });

  test('pages on a horizontal swipe', async ({ page }) => {
    await dragPointer(page, [340, 420], [40, 420]);

    await expect(page.getByText('3 / 3')).toBeVisible();
  });

  test('zooms on a double tap', async ({ page }) => {
    await page.mouse.dblclick(195, 420);

    await expect.poll(() => getImageWidth(page)).toBeGreaterThan(2 * 390);
  });

  test('zooms on a pinch', async ({ page }) => {
    await pinchOut(page);

    await expect.poll(() => getImageWidth(page)).toBeGreaterThan(1.5 * 390);
  });

  test('closes on a swipe down', async ({ page }) => {
    await dragPointer(page, [195, 300], [195, 620]);

    await expect(getHeading(page, 'Saved post')).toBeVisible();
  });
});
