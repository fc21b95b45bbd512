/** The form for a new, draft or failed complaint. */
import { EMPTY_COMPLAINT_INPUT, isSameInput } from '@lajur/core/complaints';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { URGENT_CATEGORIES } from '@/constants/complaints';
import { describeFailure } from '@/lib/complaints/errorMessages';
import type { PhotoSource } from '@/lib/complaints/photoAdapters';
import { useComplaintForm } from '@/lib/complaints/useComplaintForm';
import type { ComplaintFormOptions } from '@/lib/complaints/useComplaintForm';
import { useComplaint } from '@/lib/complaints/useComplaints';
import { useRoadOperator } from '@/lib/complaints/useRoadOperator';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { CallCentreCard } from '../CallCentreCard';
import { CallNowNotice } from '../CallNowNotice';
import { PrivacyNotice } from '../PrivacyNotice';
import { CategoryField } from './CategoryField';
import { FormScrollView } from './FormScrollView';
import type { FormScrollHandle } from './FormScrollView';
import { PhotoField } from './PhotoField';
import { RoadField } from './RoadField';
import { DescriptionField, KmField, PhoneField } from './TextFields';
import { UnsavedInputGuard } from './UnsavedInputGuard';

export function ComplaintForm(options: ComplaintFormOptions): ReactElement {
  const { localId } = options;
  const { t } = useTranslation();
  const scrollHandle = useRef<FormScrollHandle>(null);
  const form = useComplaintForm(options, (field) => scrollHandle.current?.scrollToField(field));
  const { input, errors, setValue } = form;
  const { road, operator } = useRoadOperator(input.roadId);
  const [activePhotoSource, setActivePhotoSource] = useState<PhotoSource | null>(null);
  const complaint = useComplaint(localId);
  const isEmpty = !complaint?.photos.length && isSameInput(input, EMPTY_COMPLAINT_INPUT);

  return (
    <>
      {form.hasUnsavedInput && <UnsavedInputGuard />}
      <FormScrollView ref={scrollHandle}>
        {complaint?.failure && <Notice tone="warning" message={describeFailure(t, complaint.failure)} />}
        <RoadField
          road={road}
          error={errors.roadId}
          offersPosition={input.kmText === '' || !road}
          onSelectRoad={({ id }) => setValue('roadId', id)}
          onSelectPosition={(location) => {
            setValue('roadId', location.road.id);
            setValue('kmText', input.kmText || String(Math.round(location.kmMarker)));
          }}
        />
        {operator?.complaintsEnabled === false ? (
          <Notice message={t('complaints.call.only', { operator: operator.name })} />
        ) : (
          <>
            <KmField
              road={road}
              value={input.kmText}
              error={errors.kmMarker}
              onChangeText={(text) => setValue('kmText', text)}
            />
            <CategoryField
              value={input.category}
              error={errors.category}
              onChange={(category) => setValue('category', category)}
            />
            {URGENT_CATEGORIES.has(input.category) && <CallNowNotice road={road} />}
            <DescriptionField
              value={input.description}
              error={errors.description}
              onChangeText={(text) => setValue('description', text)}
            />
            <PhotoField
              localId={localId}
              input={input}
              activeSource={activePhotoSource}
              onActiveSourceChange={setActivePhotoSource}
            />
            <PhoneField
              value={input.contactPhone ?? ''}
              error={errors.contactPhone}
              onChangeText={(text) => setValue('contactPhone', text || null)}
            />
            <View className="gap-3">
              <PrivacyNotice operator={operator} />
              <Button
                label={t('complaints.send')}
                icon="send"
                isBusy={form.isSending}
                disabled={activePhotoSource !== null}
                onPress={form.sendComplaint}
              />
              <Button
                label={t('complaintForm.saveDraft')}
                variant="secondary"
                disabled={isEmpty || activePhotoSource !== null}
                onPress={form.saveDraft}
              />
            </View>
          </>
        )}
        {road && <CallCentreCard road={road} />}
      </FormScrollView>
    </>
  );
}
