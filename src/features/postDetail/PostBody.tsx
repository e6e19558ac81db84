import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { LinkedText } from './LinkedText';
import { PollBlock } from './PollBlock';
import {
  MediaRemovedCallout,
  PartialTextCallout,
  TextOnlyCallout,
  UnsavedVideoRow,
} from './PostCallouts';
import { PostMedia } from './PostMedia';
import { QuoteBlock } from './QuoteBlock';
import { SourceLink } from './SourceLink';
import { Badge } from '../../components/Badge';
import { Divider } from '../../components/Divider';
import { PressableArea } from '../../components/PressableArea';
import { Column, Row } from '../../components/Stack';
import { Surface } from '../../components/Surface';
import { ThemedText } from '../../components/ThemedText';
import { getStoredBytes, isCompleteCopy, type Post } from '../../domain/post';
import { formatBytes, formatDate, formatDateTime } from '../../utils/format';
import { AuthorLine } from '../posts/AuthorLine';
import { getDisplayText } from '../posts/postText';

function PostFacts({ post }: { post: Post }) {
  const storedBytes = getStoredBytes(post.media);
  const size = storedBytes > 0 ? ` · ${formatBytes(storedBytes)}` : '';
  return (
    <Row wraps isSpaced>
      <Column>
        <ThemedText variant="caption" color="onSurfaceVariant">
          {formatDateTime(post.postedAt)}
        </ThemedText>
        <ThemedText variant="caption" color="onSurfaceVariant">
          {`Saved ${formatDate(post.savedAt)}`}
        </ThemedText>
      </Column>
      {isCompleteCopy(post) && (
        <Badge label={`On this phone${size}`} icon={CircleCheck} tone="success" />
      )}
    </Row>
  );
}

/** The saved copy: author, text, media, quote, poll, dates and source. */
export function PostBody({ post }: { post: Post }) {
  const navigation = useNavigation();
  return (
    <Surface testID="post-body">
      <PressableArea
        accessibilityHint="Shows this account's saved posts"
        onPress={() => navigation.navigate('AccountPosts', { authorId: post.author.id })}
      >
        <AuthorLine author={post.author} />
      </PressableArea>
      {post.text !== '' && <LinkedText text={getDisplayText(post)} variant="post" />}
      {post.isPartial && <PartialTextCallout post={post} />}
      {post.isTextOnly && <TextOnlyCallout post={post} />}
      <PostMedia post={post} />
      <UnsavedVideoRow post={post} />
      {post.media.some(item => item.state === 'removed') && <MediaRemovedCallout />}
      {post.pollChoices.length > 0 && <PollBlock choices={post.pollChoices} />}
      {post.quote !== null && <QuoteBlock quote={post.quote} />}
      <PostFacts post={post} />
      <Divider />
      <SourceLink url={post.sourceUrl} />
    </Surface>
  );
}
