import { FAILING_POSTS } from '../../samples/failingPosts';
import { LIBRARY_POSTS } from '../../samples/libraryPosts';
import type { SamplePost } from '../../samples/samplePost';
import { UNSAVED_POSTS } from '../../samples/unsavedPosts';

export interface SampleLink {
  label: string;
  url: string;
  fullText?: string;
}

function createLink(label: string, { record, fullText }: SamplePost): SampleLink {
  return { label, url: record.sourceUrl, fullText };
}

export const DEFAULT_LINK = createLink('Three photos', UNSAVED_POSTS.threePhotos);

export const LINK_GROUPS: Record<string, SampleLink[]> = {
  Posts: [
    DEFAULT_LINK,
    createLink('One photo', UNSAVED_POSTS.onePhoto),
    createLink('Wide photo', UNSAVED_POSTS.widePhoto),
    createLink('No media', UNSAVED_POSTS.plainText),
    createLink('Very long', UNSAVED_POSTS.veryLongText),
    createLink('Right to left', UNSAVED_POSTS.rightToLeftText),
    createLink('Long name', UNSAVED_POSTS.longAuthorName),
    createLink('No icon', UNSAVED_POSTS.noIcon),
  ],
  Videos: [
    createLink('Video', UNSAVED_POSTS.video),
    createLink('With photos', UNSAVED_POSTS.photosAndVideo),
    createLink('Quality choice', UNSAVED_POSTS.largeVideo),
    createLink('Two videos', UNSAVED_POSTS.twoLargeVideos),
    createLink('Over the cap', UNSAVED_POSTS.oversizedVideo),
  ],
  'Incomplete copies': [
    createLink('Partial', UNSAVED_POSTS.partial),
    createLink('Partial, in the samples', LIBRARY_POSTS.partial),
    createLink('Text only', UNSAVED_POSTS.textOnly),
    createLink('Text only, retry fails', UNSAVED_POSTS.alwaysTextOnly),
  ],
  Errors: [
    createLink('Private', FAILING_POSTS.private),
    createLink('Deleted', FAILING_POSTS.deleted),
    createLink('Not found', FAILING_POSTS.notFound),
    createLink('Unavailable', FAILING_POSTS.unavailable),
    createLink('Refused', FAILING_POSTS.forbidden),
    createLink('Rate limited', FAILING_POSTS.rateLimited),
    createLink('Bad response', FAILING_POSTS.unexpectedResponse),
    createLink('Timeout', FAILING_POSTS.timeout),
    createLink('Unreachable', FAILING_POSTS.unreachableHost),
    createLink('Failed photo', FAILING_POSTS.failedImage),
    createLink('Huge photo', FAILING_POSTS.oversizedImage),
    createLink('Failed video', FAILING_POSTS.failedVideo),
    createLink('Duplicate', LIBRARY_POSTS.threePhotos),
    { label: 'Not a post', url: 'https://ridgeline.example/fog' },
  ],
};
