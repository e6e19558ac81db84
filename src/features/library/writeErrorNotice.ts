import HardDrive from 'lucide-react-native/icons/hard-drive';

import type { Notice } from '../../components/Callout';
import { toSaveError } from '../../domain/saveError';

export const DISK_FULL_MESSAGE = 'This phone is out of space. Free some and try again.';

/** Describes a failed write to the database. */
export function getWriteErrorNotice(error: unknown): Required<Notice> {
  const isDiskFull = toSaveError(error).kind === 'DiskFull';
  return {
    tone: 'error',
    icon: HardDrive,
    title: "That change wasn't saved.",
    message: isDiskFull
      ? DISK_FULL_MESSAGE
      : "Stillpost couldn't write to this phone's storage. Try again.",
  };
}
