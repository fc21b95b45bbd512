/** A photo from the photo directory. It fills its parent. */
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useAdapters } from '@/lib/runtime/context';

interface StoredPhotoProps {
  photoName: string;
  label: string;
  contentFit: 'cover' | 'contain';
}

export function StoredPhoto({ photoName, label, contentFit }: StoredPhotoProps): ReactElement {
  const { photoDirectory } = useAdapters();
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    photoDirectory.getPhotoUri(photoName).then(setUri, () => setUri(null));
  }, [photoDirectory, photoName]);

  return (
    <View className="flex-1 items-center justify-center">
      {uri === null && <Icon name="image-broken-variant" tone="danger" size={28} />}
      {uri ? (
        // A disk cache would keep a copy after the complaint is deleted.
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          contentFit={contentFit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
