import { FAILING_POSTS } from './failingPosts';
import { LIBRARY_POSTS } from './libraryPosts';
import type { SamplePost } from './samplePost';
import { UNSAVED_POSTS } from './unsavedPosts';

export const SAMPLE_POSTS = [LIBRARY_POSTS, UNSAVED_POSTS, FAILING_POSTS].flatMap<SamplePost>(
  Object.values,
);

export function findSamplePost(sourcePostId: string): SamplePost | undefined {
  return SAMPLE_POSTS.find(({ record }) => record.sourcePostId === sourcePostId);
}
