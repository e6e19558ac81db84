import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Badge } from '../../components/Badge';
import { Row } from '../../components/Stack';
import { PressableSurface } from '../../components/Surface';
import { ThemedIcon } from '../../components/ThemedIcon';
import type { Account } from '../../database/accounts';
import { formatCount } from '../../utils/format';
import { AuthorLine } from '../posts/AuthorLine';

export function AccountRow({ account }: { account: Account }) {
  const navigation = useNavigation();
  return (
    <PressableSurface
      testID="account-row"
      onPress={() => navigation.navigate('AccountPosts', { authorId: account.id })}
    >
      <AuthorLine author={account} avatarSize={46}>
        <Row gap={4}>
          <Badge label={formatCount(account.postCount, 'post')} />
          <ThemedIcon icon={ChevronRight} />
        </Row>
      </AuthorLine>
    </PressableSurface>
  );
}
