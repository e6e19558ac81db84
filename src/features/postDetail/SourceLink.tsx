import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import { StyleSheet } from 'react-native';

import { useOpenLink } from './useOpenLink';
import { CircleButton } from '../../components/CircleButton';
import { PressableArea } from '../../components/PressableArea';
import { useShowSnackbar } from '../../components/Snackbar';
import { Row } from '../../components/Stack';
import { ThemedIcon } from '../../components/ThemedIcon';
import { ThemedText } from '../../components/ThemedText';
import { useServices } from '../../context/ServicesContext';
import { CONTROL_SIZE, SPACE } from '../../theme/tokens';
import { removeUrlSchemes } from '../../utils/links';

/** A post's address on X, to open or to copy. */
export function SourceLink({ url }: { url: string }) {
  const { clipboard } = useServices();
  const openLink = useOpenLink();
  const showSnackbar = useShowSnackbar();

  function copyUrl() {
    clipboard.writeText(url);
    showSnackbar({ message: 'Link copied.' });
  }

  return (
    <Row gap={0} style={styles.row}>
      <PressableArea role="link" onPress={() => openLink(url)} style={styles.link}>
        <ThemedIcon icon={Link} size={16} />
        <ThemedText
          variant="caption"
          color="onPrimaryContainer"
          numberOfLines={1}
          style={styles.url}
        >
          {removeUrlSchemes(url)}
        </ThemedText>
      </PressableArea>
      <CircleButton icon={Copy} label="Copy link" variant="plain" onPress={copyUrl} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the padding of the card.
  row: { marginTop: -SPACE[8], marginBottom: -SPACE[12], marginRight: -SPACE[12] },
  link: {
    flex: 1,
    minHeight: CONTROL_SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE[8],
  },
  url: { flex: 1 },
});
