// The package has no types. This declares the part that the app uses.
declare module 'react-native-share-menu' {
  export const ShareMenuReactView: {
    data(): Promise<{ data: { data: string; mimeType: string }[] }>;
    dismissExtension(): void;
  };
}
