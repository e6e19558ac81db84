import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useMediaBytes } from './storageQueries';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatBytes, formatNumber } from '../../utils/format';

export function CleanupActions({ postIds }: { postIds: string[] }) {
  const navigation = useNavigation();
  const mediaBytes = useMediaBytes(postIds);
  const size = mediaBytes ? ` · ${formatBytes(mediaBytes)} of media` : '';
  const selection = `${formatNumber(postIds.length)} selected`;
  useAnnouncement(selection);
  return (
    <>
      <ThemedText variant="caption" color="onSurfaceVariant" isCentered>
        {`${selection}${size}`}
      </ThemedText>
      <Row wraps>
        {mediaBytes !== 0 && (
          <Button
            label="Delete media only"
            variant="tonal"
            isCompact

            onPress={() => navigation.navigate('CleanUp', { postIds, target: 'media' })}
            style={styles.button}
          />
        )}
        <Button
          label="Delete posts"
          variant="destructive"
          isCompact
          onPress={() => navigation.navigate('CleanUp', { postIds, target: 'posts' })}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
