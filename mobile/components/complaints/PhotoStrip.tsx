/** A row of photo thumbnails. Pressing one opens it at full size. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { StoredPhoto } from './StoredPhoto';

interface PhotoStripProps {
  photoNames: readonly string[];
  /** Adds a remove button to each thumbnail. */
  onRemove?: (photoName: string) => void;
}

export function PhotoStrip({ photoNames, onRemove }: PhotoStripProps): ReactElement | null {
  const { t } = useTranslation();
  const [openPhoto, setOpenPhoto] = useState<{ photoName: string; label: string } | null>(null);
  const photos = photoNames.map((photoName, index) => ({
    photoName,
    label: t('complaints.photo', { number: index + 1 }),
  }));
  if (photos.length === 0) return null;

  return (
    <View className="-mx-1 flex-row">
      {photos.map((photo, index) => (
        <View key={photo.photoName} className="w-1/3 px-1">
          <Pressable
            role="button"
            aria-label={photo.label}
            onPress={() => setOpenPhoto(photo)}
            className="h-24 overflow-hidden rounded-lg bg-raised active:opacity-70"
          >
            <StoredPhoto {...photo} contentFit="cover" />
          </Pressable>
          {onRemove && (
            <IconButton
              icon="close"
              tone="foreground"
              variant="floating"
              label={t('complaintForm.removePhoto', { number: index + 1 })}
              onPress={() => onRemove(photo.photoName)}
              className="absolute right-1.5 top-0.5"
            />
          )}
        </View>
      ))}
      {openPhoto && (
        <Sheet title={openPhoto.label} onClose={() => setOpenPhoto(null)} isTall>
          <StoredPhoto {...openPhoto} contentFit="contain" />
        </Sheet>
      )}
    </View>
  );
}
