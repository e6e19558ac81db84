import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useWindowDimensions } from 'react-native';

import { Badge } from '../../components/Badge';
import { Row } from '../../components/Stack';
import { PressableSurface } from '../../components/Surface';
import { ThemedIcon } from '../../components/ThemedIcon';
import type { Account } from '../../database/accounts';
import { useAppearance } from '../../theme/appearance';
import { formatCount } from '../../utils/format';
import { AuthorLine } from '../posts/AuthorLine';

/** The window's width at the standard text size, below which a badge would crowd out the name. */
const MIN_WIDTH_FOR_BADGE = 330;

export function AccountRow({ account }: { account: Account }) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForBadge = width / (fontScale * useAppearance().textScale) >= MIN_WIDTH_FOR_BADGE;
  const postCount = formatCount(account.postCount, 'post');
  return (
    <PressableSurface
      testID="account-row"
      onPress={() => navigation.navigate('AccountPosts', { authorId: account.id })}
    >
      <AuthorLine author={account} avatarSize={46} detail={hasRoomForBadge ? undefined : postCount}>
        {hasRoomForBadge && (
          <Row gap={4}>
            <Badge label={postCount} />
            <ThemedIcon icon={ChevronRight} />
          </Row>
        )}
      </AuthorLine>
    </PressableSurface>
  );
}
