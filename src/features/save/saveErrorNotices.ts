import Ban from 'lucide-react-native/icons/ban';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ImageOff from 'lucide-react-native/icons/image-off';
import Layers from 'lucide-react-native/icons/layers';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Notice } from '../../components/Callout';
import { MAX_IMAGE_BYTES, MAX_LINK_TEXT_LENGTH } from '../../domain/limits';
import type { SaveError, SaveErrorKind } from '../../domain/saveError';
import { formatBytes, formatNumber } from '../../utils/format';

type ErrorNotice = Required<Notice>;

function createNotice(
  icon: Notice['icon'],
  title: string,
  message: string,
  tone: Notice['tone'] = 'error',
) {
  return { icon, title, message, tone };
}

export const SAVE_ERROR_NOTICES: Record<SaveErrorKind, ErrorNotice> = {
  InvalidUrl: createNotice(
    Link2Off,
    "That isn't a link to a post.",
    'Use the link from the post on X, like x.com/name/status/123.',
  ),
  LinkTextTooLong: createNotice(
    Link2Off,
    'That text is too long.',
    `Use just the post's link, or up to ${formatNumber(MAX_LINK_TEXT_LENGTH)} characters that include it.`,
  ),
  Duplicate: createNotice(
    BookmarkCheck,
    'Already saved.',
    'This post is in your library.',
    'primary',
  ),
  QuotaFull: createNotice(
    Layers,
    'Your library is full.',
    'Delete a post to make room for this one.',
    'warning',
  ),
  Offline: createNotice(
    WifiOff,
    "You're offline.",
    'Connect to save posts. Your saved posts still open.',
    'warning',
  ),
  Timeout: createNotice(
    WifiOff,
    'X took too long to answer.',
    'You may be offline. Check your connection and try again.',
    'warning',
  ),
  Cancelled: createNotice(Ban, 'Cancelled.', 'Nothing was added.', 'neutral'),
  Private: createNotice(Lock, 'This account is private.', "Its posts can't be saved."),
  Deleted: createNotice(Trash, 'This post was deleted from X.', "It can't be fetched any more."),
  NotFound: createNotice(
    SearchX,
    "X can't find this post.",
    'It may have been removed, or its link is incomplete.',
  ),
  Unavailable: createNotice(
    EyeOff,
    'This post is unavailable.',
    'It may be private, age-restricted or withheld.',
  ),
  Forbidden: createNotice(
    Ban,
    'X refused the request.',
    "It isn't letting Stillpost read this post. Try again later.",
  ),
  RateLimited: createNotice(Clock, 'X is limiting requests.', 'Wait a few minutes and try again.'),
  UnexpectedResponse: createNotice(
    CircleAlert,
    "X's answer couldn't be read.",
    'If this Wi-Fi needs a sign-in, do that first. Otherwise try again later.',
  ),
  MediaUnavailable: createNotice(ImageOff, "X didn't send this post's media.", 'Try again later.'),
  FileTooLarge: createNotice(
    ImageOff,
    'A photo in this post is too large.',
    `The limit is ${formatBytes(MAX_IMAGE_BYTES)} for one photo.`,
  ),
  DiskFull: createNotice(
    HardDrive,
    'This phone is out of space.',
    'Free some space and try again.',
  ),
  StorageFailure: createNotice(HardDrive, "Stillpost couldn't write to this phone.", 'Try again.'),
  StillTextOnly: createNotice(
    Ban,
    'X still provides only the text.',
    'Try again later.',
    'warning',
  ),
  PostChanged: createNotice(
    CircleAlert,
    'This post changed in the meantime.',
    'It was deleted, or it has nothing left to fetch.',
  ),
};

const VIDEO_FAILURE_MESSAGES: Partial<Record<SaveErrorKind, string>> = {
  Offline: 'The connection was lost.',
  Timeout: 'The download stalled.',
  MediaUnavailable: "X didn't send the file.",
};

function describeError({ kind, details }: SaveError): ErrorNotice {
  const videoMessage = details.isVideoFailure ? VIDEO_FAILURE_MESSAGES[kind] : undefined;
  return videoMessage === undefined
    ? SAVE_ERROR_NOTICES[kind]
    : createNotice(VideoOff, "The video didn't download.", videoMessage);
}

export function isLinkError({ kind }: SaveError): boolean {
  return kind === 'InvalidUrl' || kind === 'LinkTextTooLong';
}

export function getSaveErrorNotice(error: SaveError): ErrorNotice {
  const notice = describeError(error);
  const hasStarted = notice.tone === 'error' && !isLinkError(error);
  return hasStarted ? { ...notice, message: `${notice.message} Nothing was added.` } : notice;
}

export function getRetryErrorNotice(error: SaveError): ErrorNotice {
  const notice = describeError(error);
  return error.kind === 'PostChanged'
    ? notice
    : { ...notice, message: `${notice.message} Your copy is unchanged.` };
}

/** True when another attempt would fail in the same way. */
export function isPermanentError({ kind }: SaveError): boolean {
  return ['PostChanged', 'Duplicate', 'Deleted', 'FileTooLarge'].includes(kind);
}
