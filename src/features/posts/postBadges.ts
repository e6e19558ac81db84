import ChartBar from 'lucide-react-native/icons/chart-bar';
import File from 'lucide-react-native/icons/file';
import Image from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Quote from 'lucide-react-native/icons/quote';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import Type from 'lucide-react-native/icons/type';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';

import type { BadgeProps } from '../../components/Badge';
import type { MediaItem, PostSummary } from '../../domain/post';
import { formatCount } from '../../utils/format';

/** Counts the saved photos, videos and GIFs. */
export function listMediaBadges(media: MediaItem[]): BadgeProps[] {
  const savedItems = media.filter(item => item.state === 'saved');
  const counts = [
    { noun: 'photo', icon: Image, items: savedItems.filter(item => item.kind === 'image') },
    {
      noun: 'video',
      icon: Video,
      items: savedItems.filter(item => item.kind === 'video' && !item.isGif),
    },
    { noun: 'GIF', icon: Video, items: savedItems.filter(item => item.isGif) },
  ];
  return counts
    .filter(({ items }) => items.length > 0)
    .map(({ noun, icon, items }) => ({ label: formatCount(items.length, noun), icon }));
}

export function listPostBadges(post: PostSummary): BadgeProps[] {
  const hasMediaState = (state: MediaItem['state']) =>
    post.media.some(item => item.state === state);
  const badges: (BadgeProps | false)[] = [
    ...listMediaBadges(post.media),
    post.isPartial && { label: 'Partial', icon: TextAlignStart, tone: 'warning' },
    post.isTextOnly && { label: 'Text only', icon: Type, tone: 'warning' },
    hasMediaState('notSaved') && { label: 'Video not saved', icon: VideoOff, tone: 'warning' },
    hasMediaState('removed') && { label: 'Media removed', icon: ImageOff },
    post.quote !== null && { label: 'Quote', icon: Quote },
    post.pollChoices.length > 0 && { label: 'Poll', icon: ChartBar },
    post.hasMemo && { label: 'Memo', icon: File },
  ];
  return badges.filter(badge => badge !== false);
}
