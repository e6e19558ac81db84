import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { BottomSheet, ignoreDismissRequest } from './BottomSheet';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { ThemedText } from './ThemedText';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Replaces closing the sheet, for the Cancel button and for a dismissal. */
  onCancel?: () => void;
  /** While true, the sheet cannot be dismissed. */
  isBusy?: boolean;
  children?: ReactNode;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  isBusy,
  children,
}: ConfirmSheetProps) {
  const navigation = useNavigation();
  return (
    <BottomSheet
      title={title}
      leading={<IconCircle icon={Trash} tone="error" size={44} />}
      onDismissRequest={isBusy ? ignoreDismissRequest : onCancel}
      footer={
        <>
          <Button label={confirmLabel} variant="destructive" isBusy={isBusy} onPress={onConfirm} />
          <Button
            label="Cancel"
            variant="neutral"
            isDisabled={isBusy}
            onPress={onCancel ?? (() => navigation.goBack())}
          />
        </>
      }
    >
      <ThemedText color="onSurfaceVariant">{message}</ThemedText>
      {children}
    </BottomSheet>
  );
}
