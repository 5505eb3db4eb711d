import { Image } from 'expo-image';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Photo } from '../../../domain/photos/photo';
import { useServices } from '../../../hooks/useServices';

type Props = {
  photo: Photo;
  accessibilityLabel: string;
  contentFit: 'cover' | 'contain';
  /** Replaces the image when its file is missing or cannot be decoded. */
  fallback: ReactNode;
};

/** Fills its parent with `photo`. */
export function PhotoImage({ photo, accessibilityLabel, contentFit, fallback }: Props) {
  const { photoFiles } = useServices().platform;
  // Undefined until resolved; null when the file is missing or invalid.
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    photoFiles.resolveUri(photo.uri).then(setUri, () => setUri(null));
  }, [photoFiles, photo.uri]);

  if (uri === undefined) return null;
  if (uri === null) return fallback;
  return (
    <Image
      accessible
      accessibilityLabel={accessibilityLabel}
      source={{ uri }}
      contentFit={contentFit}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      onError={() => setUri(null)}
      style={StyleSheet.absoluteFill}
    />
  );
}
