import fc from 'fast-check';

import { setMemo, setPastedText } from './postEdits';
import { searchPosts } from './search';
import { PAGE_SIZE } from './sql';
import { createTestServices } from '../../test/support/createTestServices';
import { buildRecord } from '../../test/support/records';
import { saveRecord, saveTextPosts } from '../../test/support/saveRecord';
import { MAX_FULL_TEXT_LENGTH } from '../domain/limits';
import { parseSearchTerms } from '../domain/searchText';
import { buyPro } from '../entitlement/purchases';
import { deletePosts } from '../mediaFiles/deletion';

const QUOTE = {
  authorName: 'Tom Reed',
  authorHandle: 'tomreed',
  text: 'Which flour?',
  sourceUrl: 'https://x.com/tomreed/status/21',
};
const POLL_CHOICES = ['Spelt', 'Barley'].map(label => ({ label, voteCount: 1 }));

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const savePostWith = overrides => saveRecord(services, buildRecord(overrides));

function runSearch(query, beforeSequence = null) {
  return searchPosts(services.database, { searchTerms: parseSearchTerms(query) }, beforeSequence);
}

describe('a search', () => {
  it.each([
    ['ラーメン', 'ﾗｰﾒﾝ'],
    ['Recipe', 'ｒｅｃｉ'],
    ['今日の猫の落書き', '猫'],
    ['MPU6050', '6050'],
    ['𝐁𝐨𝐥𝐝', 'bold'],
    ['Straße', 'strasse'],
    ['it’s 100%', "it's"],
    ['it’s 100%', '100%'],
    ['salt, then rye', 'rye salt'],
  ])('finds "%s" by "%s"', async (text, query) => {
    const { id } = await savePostWith({ text });

    expect(await runSearch(query)).toMatchObject([{ id }]);
  });

  it.each([
    ['1000', '100%'],
    ['rye', 'r_e'],
    ['rye', "' OR ''='"],
    ['rye', 'rye salt'],
  ])('does not find "%s" by "%s"', async (text, query) => {
    await savePostWith({ text });

    expect(await runSearch(query)).toEqual([]);
  });

  it.each([
    ['name', 'arai'],
    ['handle', '@mika_bakes'],
    ['quoted text', 'flour'],
    ['poll choices', 'barley'],
  ])('covers the %s', async (_field, query) => {
    await savePostWith({ quote: QUOTE, pollChoices: POLL_CHOICES });

    expect(await runSearch(query)).toHaveLength(1);
  });

  it('does not match one term across two fields', async () => {
    await savePostWith({ text: 'rye', quote: QUOTE });

    expect(await runSearch('ryewhich')).toEqual([]);
  });

  it('continues on the next page', async () => {
    await buyPro(services.database, services.billing);
    const [oldestPost] = await saveTextPosts(services, PAGE_SIZE + 1);

    const firstPage = await runSearch('bread');

    expect(await runSearch('bread', firstPage.at(-1).sequence)).toMatchObject([
      { id: oldestPost.id },
    ]);
  });

  it('finds a post by any run of whole characters from its text', async () => {
    const character = fc.oneof(
      fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 1 }),
      fc.constantFrom(...'aßςİı@%_\'"\\’〜 \n猫が㈱…ㅋㅠ𝐁', 'ｶﾞ', 'e\u0301', '👩‍🍳', '👍🏽', '🇯🇵'),
    );
    const characters = fc.array(character, { maxLength: 8 });

    await fc.assert(
      fc.asyncProperty(characters, characters, characters, async (prefix, run, suffix) => {
        const { id } = await savePostWith({ text: [...prefix, ...run, ...suffix].join('') });

        const results = await runSearch(run.join(''));
        await deletePosts(services, [id]);

        expect(results).toMatchObject([{ id }]);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe('the search column', () => {
  it('gains the text of a memo', async () => {
    const { id } = await savePostWith({});

    await setMemo(services.database, id, 'recipe idea');

    expect(await runSearch('recipe')).toMatchObject([{ id }]);
  });

  it('loses the text of a cleared memo', async () => {
    const { id } = await savePostWith({});
    await setMemo(services.database, id, 'recipe idea');

    await setMemo(services.database, id, '');

    expect(await runSearch('recipe')).toEqual([]);
  });

  it('gains a pasted text and keeps the memo', async () => {
    const { id } = await savePostWith({ text: 'Rye needs', isTruncated: true });
    await setMemo(services.database, id, 'recipe idea');

    await setPastedText(services.database, id, 'Rye needs salt');

    expect(await runSearch('salt recipe')).toMatchObject([{ id }]);
  });

  it('loses a pasted text that is replaced', async () => {
    const { id } = await savePostWith({ text: 'Rye needs', isTruncated: true });
    await setPastedText(services.database, id, 'Rye needs sugar');

    await setPastedText(services.database, id, 'Rye needs salt');

    expect(await runSearch('sugar')).toEqual([]);
  });
});

describe('the excerpts of a result', () => {
  it.each([
    ['text', 'bread', 'Fresh bread'],
    ['memo', 'recipe', 'recipe idea'],
    ['quote', 'flour', 'Which flour?'],
    ['poll', 'barley', 'Spelt · Barley'],
  ])('show only the %s when it alone matches', async (field, query, expectedExcerpt) => {
    const { id } = await savePostWith({ quote: QUOTE, pollChoices: POLL_CHOICES });
    await setMemo(services.database, id, 'recipe idea');

    const [{ excerpts }] = await runSearch(query);

    const noExcerpts = { text: null, memo: null, quote: null, poll: null };
    expect(excerpts).toEqual({ ...noExcerpts, [field]: expectedExcerpt });
  });

  it('show a match at the end of a pasted text of the maximum length', async () => {
    const { id } = await savePostWith({ isTruncated: true });
    await setPastedText(services.database, id, ' the needle'.padStart(MAX_FULL_TEXT_LENGTH, 'ß'));

    const [{ excerpts }] = await runSearch('needle');

    expect(excerpts.text).toBe('…the needle');
  });
});
