import { DeletionSheet } from '../../features/posts/DeletionSheet';
import type { ScreenProps } from '../../navigation/routes';

export function CleanUpSheet({ navigation, route }: ScreenProps<'CleanUp'>) {
  const returnToStorage = () =>
    navigation.popTo('Storage', { cleanupTime: Date.now() }, { merge: true });
  return <DeletionSheet {...route.params} onDeleted={returnToStorage} />;
}
