import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';

import { BottomSheet } from '../../components/BottomSheet';
import { MenuRow } from '../../components/MenuRow';
import { useShowSnackbar } from '../../components/Snackbar';
import { useServices } from '../../context/ServicesContext';
import { getStoredBytes } from '../../domain/post';
import { usePost } from '../../features/posts/postQueries';
import type { ScreenProps } from '../../navigation/routes';
import { formatBytes } from '../../utils/format';

export function PostActionsSheet({ navigation, route }: ScreenProps<'PostActions'>) {
  const { postId } = route.params;
  const { clipboard } = useServices();
  const showSnackbar = useShowSnackbar();
  const post = usePost(postId);
  if (!post) {
    return null;
  }
  const storedBytes = getStoredBytes(post.media);

  const copyText = () => {
    clipboard.writeText(post.text);
    showSnackbar({ message: 'Text copied.' });
    navigation.goBack();
  };

  return (
    <BottomSheet title="Post actions">
      {post.text !== '' && <MenuRow icon={Copy} title="Copy text" onPress={copyText} />}
      {(post.isPartial || post.hasPastedText) && (
        <MenuRow
          icon={ClipboardPaste}
          title={post.hasPastedText ? 'Replace pasted text' : 'Paste full text'}
          onPress={() => navigation.replace('PasteFullText', { postId })}
        />
      )}
      {storedBytes > 0 && (
        <MenuRow
          icon={ImageOff}
          title="Delete media only"
          subtitle={`Keeps the text and frees ${formatBytes(storedBytes)}`}
          onPress={() => navigation.replace('DeletePost', { postId, target: 'media' })}
        />
      )}
      <MenuRow
        icon={Trash}
        title="Delete post"
        isDestructive
        onPress={() => navigation.replace('DeletePost', { postId, target: 'posts' })}
      />
    </BottomSheet>
  );
}
