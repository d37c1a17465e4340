import type { PhotoEvent } from '@moonwren/core';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { GlyphButton } from '@components/ui';
import { CORNER, SPACE } from '@theme/metrics';
import { describePhoto } from '../formatPhoto';
import { usePhotoFile, type PhotoFile } from '../hooks/usePhotoFile';
import { applyTouchMove, INITIAL_ZOOM, type TouchPoint } from '../zoom';
import { PhotoImage } from './PhotoImage';

const BUTTON_ZOOM = { ...INITIAL_ZOOM, scale: 2.5 };
const MIN_SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  photo: PhotoEvent;
  /** The full image. The thumbnail is shown while it has no `uri`. */
  file: PhotoFile;
  /** Called for a one-finger swipe while not zoomed. */
  onSwipe?(direction: 'left' | 'right'): void;
}

function getTouchPoints({ nativeEvent }: GestureResponderEvent): TouchPoint[] {
  return nativeEvent.touches.map(({ pageX, pageY }) => ({ pageX, pageY }));
}

export function ZoomablePhoto({ photo, file, onSwipe }: ZoomablePhotoProps) {
  const { t } = useTranslation('photos');
  const thumbnail = usePhotoFile(photo, 'thumbnail');
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const frameRef = useRef({ width: 0, height: 0 });
  const touchesRef = useRef<TouchPoint[]>([]);
  const swipeStartXRef = useRef<number>(undefined);
  const uri = file.uri ?? thumbnail.uri;
  const isZoomed = zoom.scale > 1;

  function startGesture(event: GestureResponderEvent) {
    touchesRef.current = getTouchPoints(event);
    swipeStartXRef.current = isZoomed ? undefined : event.nativeEvent.pageX;
  }

  function updateGesture(event: GestureResponderEvent) {
    const previousTouches = touchesRef.current;
    const touches = getTouchPoints(event);
    touchesRef.current = touches;
    if (touches.length > 1) {
      swipeStartXRef.current = undefined;
    }
    setZoom((current) => applyTouchMove(current, previousTouches, touches, frameRef.current));
  }

  function endGesture({ nativeEvent: { pageX } }: GestureResponderEvent) {
    const distance = pageX - (swipeStartXRef.current ?? pageX);
    if (Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
      onSwipe?.(distance < 0 ? 'left' : 'right');
    }
  }

  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <View style={styles.frame}>
      <View
        accessible
        role="img"
        aria-label={describePhoto(photo)}
        style={styles.content}
        onLayout={({ nativeEvent }) => {
          frameRef.current = nativeEvent.layout;
        }}
        onStartShouldSetResponder={() => true}
        onResponderGrant={startGesture}
        onResponderMove={updateGesture}
        onResponderRelease={endGesture}>
        <PhotoImage uri={uri} status={file.status} style={[styles.content, { transform }]} />
      </View>
      {uri !== undefined && (
        <GlyphButton
          accent="health"
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={t(isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
          onPress={() => setZoom(isZoomed ? INITIAL_ZOOM : BUTTON_ZOOM)}
          style={styles.zoomButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderRadius: CORNER.control },
  content: { flex: 1 },
  zoomButton: { position: 'absolute', right: SPACE.small, bottom: SPACE.small },
});
