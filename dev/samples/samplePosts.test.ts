import { SAMPLE_POSTS } from './samplePosts';
import { parsePostUrl } from '../../src/api/parsePostUrl';
import { matchesPartialText } from '../../src/domain/partialText';

describe('sample posts', () => {
  it('have unique ids', () => {
    const sourcePostIds = SAMPLE_POSTS.map(({ record }) => record.sourcePostId);

    expect(new Set(sourcePostIds).size).toBe(SAMPLE_POSTS.length);
  });

  it('have links that parse to their ids', () => {
    for (const { record } of SAMPLE_POSTS) {
      expect(parsePostUrl(record.sourceUrl)?.postId).toBe(record.sourcePostId);
    }
  });

  it('have a matching full text when they are partial', () => {
    for (const { record, fullText } of SAMPLE_POSTS.filter(sample => sample.record.isTruncated)) {
      expect(matchesPartialText(record.text, fullText)).toBe(true);
    }
  });
});
