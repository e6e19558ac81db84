import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import Type from 'lucide-react-native/icons/type';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Row } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import type { Post } from '../../domain/post';
import { findSkipReason, SKIP_REASON_MESSAGES } from '../save/saveResultTexts';

export function PartialTextCallout({ post }: { post: Post }) {
  const navigation = useNavigation();
  return (
    <Callout
      tone="warning"
      icon={TextAlignStart}
      title="Only the opening was saved."
      message="Copy the whole post from X and paste it here to keep all of it."
      isAnnounced={false}
    >
      <Button
        label="Paste full text"
        icon={ClipboardPaste}
        variant="surface"
        isCompact
        onPress={() => navigation.navigate('PasteFullText', { postId: post.id })}
      />
    </Callout>
  );
}

export function TextOnlyCallout({ post }: { post: Post }) {
  const navigation = useNavigation();
  return (
    <Callout
      tone="warning"
      icon={Type}
      title="Text only"
      message="X didn't provide the rest. Any photos, video, quote or poll are missing from this copy."
      isAnnounced={false}
    >
      <Button
        label="Retry full copy"
        icon={Download}
        variant="surface"
        isCompact
        onPress={() => navigation.navigate('RetryFullCopy', { postId: post.id })}
      />
    </Callout>
  );
}

export function MediaRemovedCallout() {
  return (
    <Callout
      tone="neutral"
      icon={ImageOff}
      title="Media removed"
      message="You deleted this post's photos and videos to free space."
      isAnnounced={false}
    />
  );
}

/** Renders nothing when every video is saved. */
export function UnsavedVideoRow({ post }: { post: Post }) {
  const navigation = useNavigation();
  const skipReason = findSkipReason(post);
  if (skipReason === null) {
    return null;
  }
  return (
    <Row wraps gap={12}>
      <ThemedText variant="caption" color="onSurfaceVariant" style={styles.reason}>
        {SKIP_REASON_MESSAGES[skipReason]}
      </ThemedText>
      {skipReason !== 'noVariant' && (
        <Button
          label="Retry video"
          icon={Download}
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('RetryVideo', { postId: post.id })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  reason: { flexGrow: 1, flexBasis: 120 },
});
