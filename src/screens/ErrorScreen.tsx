import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '../components/Button';
import { EmptyListView } from '../components/EmptyListView';
import { ScreenLayout } from '../components/ScreenLayout';
import { ThemedText } from '../components/ThemedText';

interface ErrorScreenProps {
  title: string;
  message: string;
  /** Shown for the user to quote in a report, since the app sends none. */
  error: unknown;
  onRetry: () => void;
}

export function ErrorScreen({ title, message, error, onRetry }: ErrorScreenProps) {
  return (
    <ScreenLayout>
      <EmptyListView icon={TriangleAlert} title={title} message={message}>
        <Button label="Try again" onPress={onRetry} />
        <ThemedText
          variant="caption"
          color="onSurfaceVariant"
          isCentered
          selectable
          numberOfLines={4}
        >
          {String(error)}
        </ThemedText>
      </EmptyListView>
    </ScreenLayout>
  );
}
