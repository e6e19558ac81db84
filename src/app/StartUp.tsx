import { useQuery } from '@tanstack/react-query';

import { useLibraryMaintenance } from './useLibraryMaintenance';
import { useServices } from '../context/ServicesContext';
import { NewerDatabaseError } from '../database/migrations';
import { toSaveError } from '../domain/saveError';
import { DISK_FULL_MESSAGE } from '../features/library/writeErrorNotice';
import { openLibrary } from '../mediaFiles/openLibrary';
import { RootNavigator } from '../navigation/RootNavigator';
import { ErrorScreen } from '../screens/ErrorScreen';
import { LaunchScreen } from '../screens/LaunchScreen';

function describeOpenError(error: Error) {
  if (error instanceof NewerDatabaseError) {
    return {
      title: 'Update Stillpost.',
      message: 'Your library was saved by a newer version. Nothing in it has been changed.',
    };
  }
  const advice =
    toSaveError(error).kind === 'DiskFull'
      ? DISK_FULL_MESSAGE
      : "Try again, or restart your phone. Don't uninstall Stillpost: that would erase the library.";
  return {
    title: "Your library couldn't be opened.",
    message: `Nothing has been deleted. ${advice}`,
  };
}

function OpenedLibrary() {
  useLibraryMaintenance();
  return <RootNavigator />;
}

/** Opens the library, and shows the app once it and the appearance are ready. */
export function StartUp({ isAppearanceReady }: { isAppearanceReady: boolean }) {
  const services = useServices();
  const opening = useQuery({
    queryKey: ['openLibrary'],
    queryFn: () => openLibrary(services).then(() => true),
  });

  if (opening.isError) {
    return (
      <ErrorScreen
        {...describeOpenError(opening.error)}
        error={opening.error}
        onRetry={() => opening.refetch()}
      />
    );
  }
  return opening.isSuccess && isAppearanceReady ? <OpenedLibrary /> : <LaunchScreen />;
}
