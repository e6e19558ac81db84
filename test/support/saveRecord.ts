import type { TestServices } from './createTestServices';
import { buildRecord } from './records';
import type { Post } from '../../src/domain/post';
import type { MediaRecord, PostRecord } from '../../src/domain/postRecord';
import { type ChooseVideoVariant, type SaveOptions, skipVideo } from '../../src/save/saveOptions';
import { savePost } from '../../src/save/savePost';

export const chooseLargestVariant: ChooseVideoVariant = async ({ options }) =>
  options.find(option => option.refusal === null)?.variant ?? null;

/** Saves `record` through the real pipeline. By default a video that needs a prompt is skipped. */
export function saveRecord(
  services: TestServices,
  record: PostRecord = buildRecord(),
  options: Partial<SaveOptions> = {},
): Promise<Post> {
  services.postSource.setRecord(record);
  return savePost(services, record.sourceUrl, { chooseVideoVariant: skipVideo, ...options });
}

export function saveMedia(
  services: TestServices,
  media: MediaRecord[],
  options?: Partial<SaveOptions>,
): Promise<Post> {
  return saveRecord(services, buildRecord({ media }), options);
}

export async function saveTextPosts(services: TestServices, count: number): Promise<Post[]> {
  const posts: Post[] = [];
  while (posts.length < count) {
    posts.push(await saveRecord(services));
  }
  return posts;
}
