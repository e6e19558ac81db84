import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import type { PreferenceStore } from '../../services/device';
import {
  TEXT_SIZES,
  type TextSize,
  THEME_MODES,
  type ThemeMode,
} from '../../theme/AppearanceProvider';

interface Preferences {
  themeMode: ThemeMode;
  textSize: TextSize;
}

const QUERY_KEY = ['preferences'];
const DEFAULT_PREFERENCES: Preferences = { themeMode: 'system', textSize: 'standard' };

async function readPreferences(store: PreferenceStore): Promise<Preferences> {
  const themeMode = await store.getItem('themeMode');
  const textSize = await store.getItem('textSize');
  return {
    themeMode: THEME_MODES.find(mode => mode === themeMode) ?? DEFAULT_PREFERENCES.themeMode,
    textSize: TEXT_SIZES.find(size => size === textSize) ?? DEFAULT_PREFERENCES.textSize,
  };
}

/** Gives the defaults while the preferences load, and when they cannot be read. */
export function usePreferences(): Preferences & { isLoading: boolean } {
  const { preferenceStore } = useServices();
  const { data, isPending } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readPreferences(preferenceStore),
  });
  return { ...(data ?? DEFAULT_PREFERENCES), isLoading: isPending };
}

export function useSetPreference<Key extends keyof Preferences>(key: Key) {
  const { preferenceStore } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (value: Preferences[Key]) => preferenceStore.setItem(key, value),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}
