import { MAX_GROUP_NAME_LENGTH } from './limits';
import { normalizeSearchText } from './searchText';
import { exceedsCodePoints } from '../utils/codePoints';
import { collapseWhitespace } from '../utils/collapseWhitespace';

export type GroupErrorKind = 'EmptyName' | 'NameTooLong' | 'DuplicateName' | 'QuotaFull';

/** A refusal to create or rename a group. `kind` selects the message that the user sees. */
export class GroupError extends Error {
  readonly kind: GroupErrorKind;

  constructor(kind: GroupErrorKind, message: string) {
    super(message);
    this.name = 'GroupError';
    this.kind = kind;
  }
}

/** Returns the name to store, and the form in which names must be unique. */
export function parseGroupName(input: string): { name: string; normalizedName: string } {
  const name = input.trim();
  if (exceedsCodePoints(name, MAX_GROUP_NAME_LENGTH)) {
    throw new GroupError(
      'NameTooLong',
      `name must have at most ${MAX_GROUP_NAME_LENGTH} code points`,
    );
  }
  const normalizedName = collapseWhitespace(normalizeSearchText(name));
  if (normalizedName === '') {
    throw new GroupError('EmptyName', 'name must have a visible character');
  }
  return { name, normalizedName };
}
