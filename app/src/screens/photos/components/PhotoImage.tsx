import { ActivityIndicator, Image, StyleSheet, View, type ViewProps } from 'react-native';
import { Glyph } from '@components/ui';
import { CORNER, SIZE } from '@theme/metrics';
import { usePalette } from '@theme/PaletteContext';
import type { PhotoFile } from '../hooks/usePhotoFile';

const NIGHT_THUMBNAIL_OPACITY = 0.6;

interface PhotoImageProps extends Pick<PhotoFile, 'uri' | 'status'>, Pick<ViewProps, 'style'> {
  /** Crops the photo to its frame and dims it at night. */
  isThumbnail?: boolean;
}

/** A photo, or the icon of the reason for its absence. Its parent provides the accessible name. */
export function PhotoImage({ uri, status, isThumbnail, style }: PhotoImageProps) {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: palette.fill }, style]}>
      {uri !== undefined && (
        <Image
          source={{ uri }}
          resizeMode={isThumbnail ? 'cover' : 'contain'}
          resizeMethod={isThumbnail ? 'resize' : 'scale'}
          accessibilityIgnoresInvertColors
          style={[StyleSheet.absoluteFill, isThumbnail && palette.isNight && styles.dimmed]}
        />
      )}
      {!uri && status && <Glyph icon={status.icon} tone="textMuted" size={SIZE.largeIcon} />}
      {!uri && !status && !isThumbnail && <ActivityIndicator color={palette.textMuted} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.control,
    pointerEvents: 'none',
  },
  dimmed: { opacity: NIGHT_THUMBNAIL_OPACITY },
});
