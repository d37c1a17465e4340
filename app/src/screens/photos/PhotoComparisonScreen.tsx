import { findComparisonPhoto, type PhotoEvent } from '@moonwren/core';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Screen, Typography } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatDayAndTime } from '@i18n/formatTime';
import type { RouteProps } from '@navigation/types';
import { MaxFontScaleContext } from '@theme/MaxFontScaleContext';
import { SPACE } from '@theme/metrics';
import { MAX_BAR_FONT_SCALE } from '@theme/textStyles';
import { MissingPhotoScreen } from './components/MissingPhotoScreen';
import { PhotoTile } from './components/PhotoTile';
import { ZoomablePhoto } from './components/ZoomablePhoto';
import { formatPhotoInterval, formatPhotoTitle } from './formatPhoto';
import { usePhotoFile } from './hooks/usePhotoFile';
import { usePhotos } from './hooks/usePhotos';

const CANDIDATE_WIDTH = 96;

function ComparisonPane({ label, photo }: { label: string; photo: PhotoEvent }) {
  const now = useNow();
  const file = usePhotoFile(photo, 'image');
  return (
    <Column gap="tiny" role="group" aria-label={label} style={styles.pane}>
      <Typography variant="smallLabel" tone="health">
        {label}
      </Typography>
      <ZoomablePhoto photo={photo} file={file} />
      <Column gap="none">
        <Typography variant="smallLabel">{formatDayAndTime(photo.start, now)}</Typography>
        <Typography variant="small" tone={file.status?.accent ?? 'textSoft'} numberOfLines={1}>
          {file.status?.label ?? photo.note ?? formatPhotoTitle(photo)}
        </Typography>
      </Column>
    </Column>
  );
}

export function PhotoComparisonScreen({ route: { params } }: RouteProps<'PhotoComparison'>) {
  const { t } = useTranslation('photos');
  const photos = usePhotos(params.babyId);
  const [selectedId, setSelectedId] = useState<string>();
  const photo = photos.find(({ id }) => id === params.eventId);
  const candidates = photos.filter((candidate) => candidate !== photo);
  const otherPhoto =
    candidates.find(({ id }) => id === selectedId) ?? (photo && findComparisonPhoto(photo, photos));
  if (!photo || !otherPhoto) {
    return <MissingPhotoScreen />;
  }
  const [earlier, later] =
    photo.start < otherPhoto.start ? [photo, otherPhoto] : [otherPhoto, photo];

  const footer = (
    <>
      <Typography variant="label">{t('comparison.choose')}</Typography>
      <View role="radiogroup" aria-label={t('comparison.choose')} style={styles.candidates}>
        <FlashList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={candidates}
          initialScrollIndex={Math.max(0, candidates.indexOf(otherPhoto) - 1)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.candidate}>
              <PhotoTile
                showsTime
                photo={item}
                isSelected={item === otherPhoto}
                onPress={setSelectedId}
              />
            </View>
          )}
        />
      </View>
    </>
  );
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <Screen scrollable={false} title={formatPhotoInterval(earlier, later)} footer={footer}>
        <Row fill wrap={false} align="stretch">
          <ComparisonPane key={earlier.id} label={t('comparison.earlier')} photo={earlier} />
          <ComparisonPane key={later.id} label={t('comparison.later')} photo={later} />
        </Row>
      </Screen>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  // Unlike `fill`, this sets no minimum width with large text.
  pane: { flex: 1 },
  candidates: { marginHorizontal: -SPACE.tiny, marginBottom: -SPACE.medium },
  candidate: { width: CANDIDATE_WIDTH },
});
