import { findAdjacentPhotos, toLocalDate, type PhotoEvent } from '@moonwren/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, GlyphButton, Row, Screen, Typography } from '@components/ui';
import { useAuthorLabel } from '@hooks/useAuthorLabel';
import { useCurrentDate } from '@hooks/useNow';
import { useSession } from '@hooks/useServices';
import { formatClockTime, formatRelativeDay } from '@i18n/formatTime';
import { joinDetails } from '@i18n/joinDetails';
import type { RouteProps } from '@navigation/types';
import { useHasLargeText } from '@theme/WindowWidthContext';
import { MissingPhotoScreen } from './components/MissingPhotoScreen';
import { PhotoStatusNotice } from './components/PhotoStatusNotice';
import { ZoomablePhoto } from './components/ZoomablePhoto';
import { formatPhotoCategory } from './formatPhoto';
import { usePhotoFile } from './hooks/usePhotoFile';
import { usePhotos } from './hooks/usePhotos';

const CAPTION_LINE_COUNT = 3;

type PhotoViewerProps = RouteProps<'PhotoViewer'> & {
  photo: PhotoEvent;
  photos: readonly PhotoEvent[];
};

function PhotoViewer({ navigation, route, photo, photos }: PhotoViewerProps) {
  const { t } = useTranslation(['photos', 'common']);
  const hasLargeText = useHasLargeText();
  const today = useCurrentDate();
  const getAuthorLabel = useAuthorLabel();
  const file = usePhotoFile(photo, 'image');
  const { babyId, eventId, category } = route.params;
  const { newer, older } = findAdjacentPhotos(photo, photos, category);
  const showPhoto = (target?: PhotoEvent) => target && navigation.setParams({ eventId: target.id });

  const controls = (
    <Row wrap={false}>
      <GlyphButton
        accent="health"
        icon={ChevronLeft}
        label={t('viewer.newer')}
        disabled={!newer}
        repeatable
        onPress={() => showPhoto(newer)}
      />
      <ActionButton
        main
        fill
        accent="health"
        icon={hasLargeText ? undefined : Columns2}
        label={t('comparison.title')}
        onPress={() => navigation.navigate('PhotoComparison', { babyId, eventId })}
      />
      <GlyphButton
        accent="health"
        icon={ChevronRight}
        label={t('viewer.older')}
        disabled={!older}
        repeatable
        onPress={() => showPhoto(older)}
      />
    </Row>
  );
  return (
    <Screen
      scrollable={false}
      title={formatRelativeDay(toLocalDate(photo.start), today)}
      subtitle={joinDetails(
        formatClockTime(photo.start),
        formatPhotoCategory(photo),
        getAuthorLabel(photo),
      )}
      accessory={
        <GlyphButton
          icon={Pencil}
          label={t('common:edit')}
          onPress={() => navigation.push('Entry', { eventId })}
        />
      }
      footer={
        <>
          {photo.note ? (
            <Typography numberOfLines={hasLargeText ? 1 : CAPTION_LINE_COUNT}>
              {photo.note}
            </Typography>
          ) : null}
          <PhotoStatusNotice file={file} />
          {photos.length > 1 && controls}
        </>
      }>
      <ZoomablePhoto
        key={photo.id}
        photo={photo}
        file={file}
        onSwipe={(direction) => showPhoto(direction === 'left' ? older : newer)}
      />
    </Screen>
  );
}

export function PhotoViewerScreen(props: RouteProps<'PhotoViewer'>) {
  const { navigation } = props;
  const { babyId, eventId } = props.route.params;
  const { database } = useSession();
  const photos = usePhotos(babyId);
  const photo = photos.find(({ id }) => id === eventId);

  // Closes the viewer on return from a form that deleted its photo.
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (!database.getRecord('babyEvents', eventId)) {
          navigation.goBack();
        }
      }),
    [navigation, database, eventId],
  );
  return photo ? <PhotoViewer {...props} photo={photo} photos={photos} /> : <MissingPhotoScreen />;
}
