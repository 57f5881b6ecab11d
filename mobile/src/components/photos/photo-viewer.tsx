import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';

import { DarkMessage, DarkScreen } from './dark-screen';
import { PhotoImage } from './photo-image';
import type { CaptionedPhoto } from '../../lib/inspection/photo-captions';
import { FIXED_COLORS, SPACING } from '../../theme';
import { AppText } from '../common/ui/app-text';
import { Button } from '../common/ui/button';

interface PhotoViewerProps {
  photos: CaptionedPhoto[];
  initialPhotoKey: string;
  renderActions?: (photo: CaptionedPhoto) => ReactNode;
}

export function PhotoViewer({ photos, initialPhotoKey, renderActions }: PhotoViewerProps): ReactElement {
  const initialIndex = photos.findIndex(({ key }) => key === initialPhotoKey);
  const [index, setIndex] = useState(initialIndex);
  const [viewport, setViewport] = useState<LayoutRectangle | null>(null);
  const photo = photos[index];

  function renderPhoto({ key, title }: CaptionedPhoto): ReactElement {
    return (
      <View aria-label={title} style={{ width: viewport?.width, height: viewport?.height }}>
        <ActivityIndicator aria-hidden color={FIXED_COLORS.white} style={StyleSheet.absoluteFill} />
        <PhotoImage photoKey={key} size="full" contentFit="contain" renderFailure={renderFailure} />
      </View>
    );
  }

  return (
    <DarkScreen title={photo?.title ?? 'Photos'} subtitle={`${index + 1} of ${photos.length}`}>
      <View onLayout={(event) => setViewport(event.nativeEvent.layout)} style={styles.viewport}>
        <Gallery
          data={photos}
          keyExtractor={({ key }) => key}
          renderItem={renderPhoto}
          initialIndex={initialIndex}
          onIndexChange={setIndex}
          windowSize={3}
        />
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

function renderFailure(retry: () => void): ReactElement {
  return (
    <DarkMessage
      icon="cloud-offline-outline"
      title="Couldn't load this photo"
      message="Check your connection and try again."
    >
      <Button label="Retry" icon="refresh" onPress={retry} />
    </DarkMessage>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  footer: { gap: SPACING.small, padding: SPACING.gutter },
  // Always two lines high, so that the photo does not move between captions.
  description: { minHeight: 42 },
});
