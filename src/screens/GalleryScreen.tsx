import { Gallery } from '../features/gallery/Gallery';
import { usePost } from '../features/posts/postQueries';
import type { ScreenProps } from '../navigation/routes';

export function GalleryScreen({ navigation, route }: ScreenProps<'Gallery'>) {
  const { postId, mediaId } = route.params;
  const images = usePost(postId)?.media.filter(item => item.kind === 'image');
  if (images === undefined) {
    return null;
  }
  return (
    <Gallery
      images={images}
      initialIndex={images.findIndex(image => image.id === mediaId)}
      onClose={() => navigation.goBack()}
    />
  );
}
