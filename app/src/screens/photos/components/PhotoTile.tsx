import { toLocalDate, type PhotoEvent } from '@moonwren/core';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';
import { GlyphBadge, Touchable, Typography } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { formatClockTime, formatRelativeDay } from '@i18n/formatTime';
import { joinDetails } from '@i18n/joinDetails';
import { SPACE } from '@theme/metrics';
import { createThemedStyles } from '@theme/PaletteContext';
import { describePhoto, formatPhotoCategory } from '../formatPhoto';
import { usePhotoFile } from '../hooks/usePhotoFile';
import { PhotoImage } from './PhotoImage';

const BADGE_SIZE = 30;
const SELECTION_BORDER_WIDTH = 3;

interface PhotoTileProps {
  photo: PhotoEvent;
  /** Makes the tile a radio button. */
  isSelected?: boolean;
  /** Replaces the category with the time, which distinguishes photos of one day. */
  showsTime?: boolean;
  onPress(photoId: string): void;
}

export const PhotoTile = memo(function PhotoTileView({
  photo,
  isSelected,
  showsTime,
  onPress,
}: PhotoTileProps) {
  const styles = useStyles();
  const today = useCurrentDate();
  const { uri, status } = usePhotoFile(photo, 'thumbnail');
  const badge = isSelected ? ({ icon: Check, accent: 'health' } as const) : uri && status;
  const isRadio = isSelected !== undefined;
  const categoryLabel = showsTime ? undefined : formatPhotoCategory(photo);
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      aria-label={joinDetails(describePhoto(photo), status?.label)}
      onPress={() => onPress(photo.id)}
      style={styles.tile}>
      <PhotoImage
        isThumbnail
        uri={uri}
        status={status}
        style={[styles.image, isSelected && styles.selected]}
      />
      {badge ? (
        <View style={styles.badge}>
          <GlyphBadge icon={badge.icon} accent={badge.accent} size={BADGE_SIZE} />
        </View>
      ) : null}
      <Typography variant="smallLabel" numberOfLines={1}>
        {formatRelativeDay(toLocalDate(photo.start), today)}
      </Typography>
      <Typography variant="small" tone={status?.accent ?? 'textSoft'} numberOfLines={1}>
        {status?.label ?? categoryLabel ?? formatClockTime(photo.start)}
      </Typography>
    </Touchable>
  );
});

const useStyles = createThemedStyles((palette) => ({
  tile: { paddingHorizontal: SPACE.tiny, paddingBottom: SPACE.medium },
  image: { aspectRatio: 1, marginBottom: SPACE.tiny },
  selected: { borderWidth: SELECTION_BORDER_WIDTH, borderColor: palette.accents.health.color },
  badge: { position: 'absolute', top: SPACE.tiny, right: SPACE.small },
}));
