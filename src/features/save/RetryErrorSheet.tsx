import { useNavigation } from '@react-navigation/native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Callout, type Notice } from '../../components/Callout';

interface RetryErrorSheetProps {
  title: string;
  notice: Notice;
  /** Omitted when another attempt would give the same result. */
  onRetry?: () => void;
  onSaveWithoutVideo?: () => void;
}

export function RetryErrorSheet({
  title,
  notice,
  onRetry,
  onSaveWithoutVideo,
}: RetryErrorSheetProps) {
  const navigation = useNavigation();
  return (
    <BottomSheet
      title={title}
      footer={
        <>
          {onRetry && <Button label="Try again" onPress={onRetry} />}
          {onSaveWithoutVideo && (
            <Button label="Save without video" variant="tonal" onPress={onSaveWithoutVideo} />
          )}
          <Button label="Close" variant="neutral" onPress={navigation.goBack} />
        </>
      }
    >
      <Callout {...notice} />
    </BottomSheet>
  );
}
