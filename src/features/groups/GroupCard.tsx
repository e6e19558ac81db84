import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';
import { StyleSheet, View } from 'react-native';

import { CircleButton } from '../../components/CircleButton';
import { Row } from '../../components/Stack';
import { PressableSurface } from '../../components/Surface';
import { TitleBlock } from '../../components/TitleBlock';
import type { GroupSummary } from '../../database/groupLists';
import { CONTROL_SIZE, CORNER, SPACE } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { Thumbnail } from '../media/Thumbnail';

export function GroupCard({ group }: { group: GroupSummary }) {
  const navigation = useNavigation();
  const groupId = group.id;
  const covers = group.coverFileNames.length > 0 ? group.coverFileNames : [null];
  return (
    <View>
      <PressableSurface
        testID="group-card"
        onPress={() => navigation.navigate('GroupPosts', { groupId })}
        style={styles.card}
      >
        <View style={styles.covers}>
          {covers.map((fileName, index) => (
            <Thumbnail key={index} fileName={fileName} fallbackIcon={Folder} style={styles.cover} />
          ))}
        </View>
        <Row style={styles.titles}>
          <TitleBlock
            title={group.name}
            subtitle={formatCount(group.postCount, 'post')}
            numberOfLines={2}
          />
        </Row>
      </PressableSurface>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      <View style={styles.menuButton}>
        <CircleButton
          icon={Ellipsis}
          label={`Actions for ${group.name}`}
          variant="plain"
          onPress={() => navigation.navigate('GroupActions', { groupId })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  covers: {
    height: 104,
    flexDirection: 'row',
    gap: 3,
    overflow: 'hidden',
    borderRadius: CORNER.media,
  },
  cover: { flex: 1, borderRadius: 0 },
  titles: { paddingLeft: SPACE[4], paddingRight: CONTROL_SIZE.touchTarget },
  menuButton: { position: 'absolute', right: SPACE[12], bottom: SPACE[12] },
});
