import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type LayoutRectangle,
} from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { DarkMessage, DarkScreen } from './dark-screen';
import { PhotoImage } from './photo-image';
import { usePhotoSource } from '../../hooks/photos/use-photo-source';
import type { CaptionedPhoto } from '../../lib/inspection/photo-captions';
import { FIXED_COLORS, SPACING } from '../../theme';
import { AppText } from '../common/ui/app-text';
import { Button } from '../common/ui/button';

const PAGING_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PhotoViewerProps {
  photos: CaptionedPhoto[];
  initialPhotoKey: string;
  renderActions?: (photo: CaptionedPhoto) => ReactNode;
}

export function PhotoViewer({ photos, initialPhotoKey, renderActions }: PhotoViewerProps): ReactElement {
  const galleryRef = useRef<GalleryRefType>(null);
  const initialIndex = photos.findIndex(({ key }) => key === initialPhotoKey);
  const [index, setIndex] = useState(initialIndex);
  const [viewport, setViewport] = useState<LayoutRectangle | null>(null);
  const photo = photos[index];
  const title = photo?.title ?? 'Photos';
  const position = `${index + 1} of ${photos.length}`;

  function handlePagingAction({ nativeEvent }: AccessibilityActionEvent): void {
    galleryRef.current?.setIndex(nativeEvent.actionName === 'increment' ? index + 1 : index - 1);
  }

  function renderPhoto({ key }: CaptionedPhoto): ReactElement {
    return (
      <View style={{ width: viewport?.width, height: viewport?.height }}>
        <ActivityIndicator aria-hidden color={FIXED_COLORS.white} style={StyleSheet.absoluteFill} />
        <PhotoImage photoKey={key} size="full" contentFit="contain" />
      </View>
    );
  }

  return (
    <DarkScreen title={title} subtitle={position}>
      <View onLayout={(event) => setViewport(event.nativeEvent.layout)} style={styles.viewport}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="Photo"
          aria-valuetext={`${title}, ${position}`}
          accessibilityActions={PAGING_ACTIONS}
          onAccessibilityAction={handlePagingAction}
          style={styles.viewport}
        >
          <Gallery
            ref={galleryRef}
            data={photos}
            keyExtractor={({ key }) => key}
            renderItem={renderPhoto}
            initialIndex={initialIndex}
            onIndexChange={setIndex}
            windowSize={3}
          />
        </View>
        {photo && <FailureOverlay photoKey={photo.key} />}
      </View>
      <View style={styles.footer}>
        <AppText color="onSolid" isCentered numberOfLines={2} style={styles.description}>
          {photo?.description}
        </AppText>
        {photo && renderActions?.(photo)}
      </View>
    </DarkScreen>
  );
}

/** Lies over the gallery, whose gesture layer would take the taps of a button inside a page. */
function FailureOverlay({ photoKey }: { photoKey: string }): ReactElement | null {
  const { hasFailed, retry } = usePhotoSource(photoKey, 'full');
  if (!hasFailed) return null;

  return (
    <View style={styles.overlay}>
      <DarkMessage
        icon="cloud-offline-outline"
        title="Couldn't load this photo"
        message="Check your connection and try again."
      >
        <Button label="Retry" icon="refresh" onPress={retry} />
      </DarkMessage>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  footer: { gap: SPACING.small, padding: SPACING.gutter },
  // Always two lines high, so that the photo does not move between captions.
  description: { minHeight: 42 },
});
