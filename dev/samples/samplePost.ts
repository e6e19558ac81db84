import type { PostRecord } from '../../src/domain/postRecord';
import type { SaveErrorKind } from '../../src/domain/saveError';

/** A post that the fake source knows. Its link is `record.sourceUrl`. */
export interface SamplePost {
  record: PostRecord;
  /** The fetch rejects with this kind. */
  errorKind?: SaveErrorKind;
  /** The fetch gives a text-only record until the post is stored, so its retry succeeds. */
  isTextOnlyUntilSaved?: boolean;
  /** For a partial post: the text that Paste Full Text accepts. */
  fullText?: string;
}
