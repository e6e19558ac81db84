import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PreferenceStore } from '../services/device';

export const asyncPreferenceStore: PreferenceStore = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
};
