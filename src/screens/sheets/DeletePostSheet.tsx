import { DeletionSheet } from '../../features/posts/DeletionSheet';
import type { ScreenProps } from '../../navigation/routes';

export function DeletePostSheet({ navigation, route }: ScreenProps<'DeletePost'>) {
  const { postId, target } = route.params;

  function closeSheet() {
    const isOverDetail = navigation.getState().routes.at(-2)?.name === 'PostDetail';
    navigation.pop(isOverDetail && target === 'posts' ? 2 : 1);
  }

  return <DeletionSheet postIds={[postId]} target={target} onDeleted={closeSheet} />;
}
