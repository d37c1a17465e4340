import { PHOTO_CATEGORIES, type PhotoEvent } from '@moonwren/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipField, InstantField } from '@components/form';
import { Column, Row, Screen, Touchable, Typography } from '@components/ui';
import { EventFormScreen } from '@screens/entries/EventFormScreen';
import type { EventFormProps } from '@screens/entries/types';
import { useEventForm } from '@screens/entries/useEventForm';
import { AddPhotoButtons } from './components/AddPhotoButtons';
import { PhotoImage } from './components/PhotoImage';
import { useCopyPhotoFile } from './hooks/useCopyPhotoFile';
import { usePhotoFile } from './hooks/usePhotoFile';

const PREVIEW_SIZE = 120;

/** The status is beside the thumbnail, so that a finished upload moves no field. */
function PhotoPreview({ photo }: { photo: PhotoEvent }) {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const { uri, status } = usePhotoFile(photo, 'thumbnail');
  const openViewer = () =>
    navigation.dispatch(
      StackActions.push('PhotoViewer', { babyId: photo.babyId, eventId: photo.id }),
    );
  return (
    <Row gap="gutter">
      <Touchable aria-label={t('viewFullScreen')} onPress={openViewer}>
        <PhotoImage isThumbnail uri={uri} status={status} style={styles.preview} />
      </Touchable>
      {(status ?? uri) !== undefined && (
        <Column fill gap="tiny">
          <Typography variant="strong" tone={status?.accent}>
            {status?.label ?? t('upload.done.label')}
          </Typography>
          <Typography variant="detail" tone="textSoft" aria-live="polite">
            {status?.message ?? t('upload.done.message')}
          </Typography>
        </Column>
      )}
    </Row>
  );
}

function PhotoDetailsForm(props: EventFormProps<'photo'> & { event: PhotoEvent }) {
  const { t } = useTranslation(['photos', 'entries']);
  const form = useEventForm('photo', props);
  const copyPhotoFile = useCopyPhotoFile();
  return (
    <EventFormScreen
      title={t('photo')}
      accent="health"
      form={form}
      event={props.event}
      noteLabel={t('caption')}
      prepareMove={copyPhotoFile}>
      <PhotoPreview photo={props.event} />
      <ChipField
        control={form.control}
        name="category"
        label={t('categoryLabel')}
        accent="health"
        options={PHOTO_CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }))}
      />
      <InstantField
        control={form.control}
        name="start"
        label={t('entries:time')}
        shortcutMinutes={[]}
      />
    </EventFormScreen>
  );
}

/** An entry is created together with its file, so a new one starts at the camera or the library. */
export function PhotoForm({ baby, event }: EventFormProps<'photo'>) {
  const { t } = useTranslation('photos');
  return event ? (
    <PhotoDetailsForm baby={baby} event={event} />
  ) : (
    <Screen kind="modal" title={t('photo')} footer={<AddPhotoButtons babyId={baby.id} />}>
      <Typography tone="textSoft">{t('empty.message')}</Typography>
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE } });
