/** The attached photos, and the buttons that add one from the camera or the library. */
import { COMPLAINT_LIMITS } from '@lajur/core/complaints';
import type { ComplaintInput } from '@lajur/core/complaints';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { PhotoError } from '@/lib/complaints/draftEditor';
import { describeFieldError } from '@/lib/complaints/errorMessages';
import type { PhotoSource } from '@/lib/complaints/photoAdapters';
import { useComplaint, useComplaintServices } from '@/lib/complaints/useComplaints';
import { showToast } from '@/lib/feedback/toast';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useAdapters } from '@/lib/runtime/context';
import { PhotoStrip } from '../PhotoStrip';
import { FormField } from './FormField';

const SOURCE_BUTTONS = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-multiple-outline' },
] as const;

interface PhotoFieldProps {
  localId: string;
  input: ComplaintInput;
  /** The source whose picker is open, or whose photos are still being encoded. */
  activeSource: PhotoSource | null;
  onActiveSourceChange: (source: PhotoSource | null) => void;
}

export function PhotoField({
  localId,
  input,
  activeSource,
  onActiveSourceChange,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { photoPicker } = useAdapters();
  const { draftEditor } = useComplaintServices();
  const photoNames = useComplaint(localId)?.photos ?? [];
  const [photoError, setPhotoError] = useState<PhotoError | null>(null);
  const errorMessage = photoError ? describeFieldError(t, 'photos', photoError) : undefined;
  useAnnouncement(errorMessage);

  async function addPhotos(source: PhotoSource): Promise<void> {
    onActiveSourceChange(source);
    setPhotoError(await draftEditor.addPhotos(localId, input, source));
    onActiveSourceChange(null);
  }

  function removePhoto(photoName: string): void {
    setPhotoError(null);
    draftEditor.removePhoto(localId, photoName).catch(() => showToast(t('common.saveFailed'), 'warning'));
  }

  return (
    <FormField
      name="photos"
      isOptional
      hint={t('complaintForm.photoHint', COMPLAINT_LIMITS)}
      error={errorMessage}
    >
      <PhotoStrip photoNames={photoNames} onRemove={removePhoto} />
      {photoNames.length < COMPLAINT_LIMITS.maxPhotoCount && (
        <View className="flex-row flex-wrap gap-2">
          {SOURCE_BUTTONS.map(({ source, icon }) => (
            <Button
              key={source}
              label={t(`complaintForm.${source}`)}
              icon={icon}
              variant="secondary"
              isBusy={activeSource === source}
              disabled={activeSource !== null}
              onPress={() => addPhotos(source)}
              className="min-w-[40%] grow"
            />
          ))}
        </View>
      )}
      {photoError === 'camera_denied' && (
        <Button
          label={t('complaintForm.openSettings')}
          variant="plain"
          size="compact"
          onPress={photoPicker.openCameraSettings}
        />
      )}
    </FormField>
  );
}
