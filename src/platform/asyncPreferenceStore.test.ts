import { installNativeModules } from '../../test/support/native/platform';

function createStore() {
  const values = new Map();
  const nativeModule = {
    multiGet: ([key], callback) => callback(null, [[key, values.get(key) ?? null]]),
    multiSet: jest.fn(([[key, value]], callback) => {
      values.set(key, value);
      callback(null);
    }),
  };
  installNativeModules('ios', { RNCAsyncStorage: nativeModule });
  return { store: require('./asyncPreferenceStore').asyncPreferenceStore, nativeModule };
}

it('reads a stored value', async () => {
  const { store } = createStore();

  await store.setItem('theme', 'dark');

  expect(await store.getItem('theme')).toBe('dark');
});

it('resolves to null for an unknown key', async () => {
  const { store } = createStore();

  expect(await store.getItem('theme')).toBeNull();
});

it('rejects when the write fails', async () => {
  const { store, nativeModule } = createStore();
  nativeModule.multiSet.mockImplementationOnce((_entries, callback) =>
    callback([{ message: 'Failed to write manifest file.' }]),
  );

  await expect(store.setItem('theme', 'dark')).rejects.toThrow('Failed to write');
});
