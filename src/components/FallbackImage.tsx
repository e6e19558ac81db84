import { type ReactNode, useState } from 'react';
import { Image, type ImageProps, StyleSheet } from 'react-native';

interface FallbackImageProps extends Pick<ImageProps, 'resizeMode' | 'resizeMethod'> {
  uri: string | null;
  /** Shown when `uri` is null or its file is missing or unreadable. */
  fallback: ReactNode;
}

/** Fills its parent and by default is decoded at that size. The parent carries the accessibility label. */
export function FallbackImage({
  uri,
  fallback,
  resizeMode = 'cover',
  resizeMethod = 'resize',
}: FallbackImageProps) {
  // Keyed by URI, because a recycled list row keeps its state.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (uri === null || uri === failedUri) {
    return fallback;
  }
  return (
    <Image
      accessibilityIgnoresInvertColors
      source={{ uri }}
      resizeMode={resizeMode}
      resizeMethod={resizeMethod}
      fadeDuration={0}
      onError={() => setFailedUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}
