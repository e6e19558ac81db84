import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';

import { ThemedIcon } from '../../components/ThemedIcon';

export function FavouriteMark({ size }: { size?: number }) {
  return (
    <View role="img" aria-label="Favourite">
      <ThemedIcon icon={Star} size={size} color="favourite" isFilled />
    </View>
  );
}
