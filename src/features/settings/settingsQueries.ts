import { getSettings, setAdConsent, setAutoVideoLimit } from '../../database/settings';
import type { AdConsent } from '../../domain/settings';
import { useLibraryMutation } from '../library/useLibraryMutation';
import { useLibraryQuery } from '../library/useLibraryQuery';

export function useSettings() {
  return useLibraryQuery(['settings'], getSettings);
}

export function useSetAutoVideoLimit() {
  return useLibraryMutation(({ database }, limitMb: number | null) =>
    setAutoVideoLimit(database, limitMb),
  );
}

export function useSetAdConsent() {
  return useLibraryMutation(({ database }, consent: AdConsent) => setAdConsent(database, consent), {
    hasInlineError: true,
  });
}
