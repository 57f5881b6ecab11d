import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '../../components/common/feedback/confirmation-sheet';
import { Row } from '../../components/common/layout/row';
import { Button } from '../../components/common/ui/button';
import { PhotoViewer } from '../../components/photos/photo-viewer';
import { useDraftManager } from '../../context/drafts-context';
import { listDraftViewerPhotos, type CaptionedPhoto } from '../../lib/inspection/photo-captions';
import type { ScreenProps } from '../../lib/navigation/routes';

export function DraftPhotosScreen({ route, navigation }: ScreenProps<'DraftPhotos'>): ReactElement | null {
  const { draftId, photoKey } = route.params;
  const { store, createEditor } = useDraftManager();
  // Fixed at opening, so that the pages do not shift under a swipe.
  const [draft] = useState(() => store.getDraft(draftId));
  const [photoKeyToDelete, setPhotoKeyToDelete] = useState<string | null>(null);
  if (!draft) return null;

  function deletePhoto(key: string): void {
    setPhotoKeyToDelete(null);
    navigation.goBack();
    createEditor(draftId).deletePhoto(key);
  }

  function renderActions({ key, slot }: CaptionedPhoto): ReactElement {
    return (
      <Row align="stretch">
        <Button
          label="Delete"
          icon="trash-outline"
          variant="dangerSecondary"
          onPress={() => setPhotoKeyToDelete(key)}
        />
        <Button
          label="Add another"
          icon="camera"
          isFlexible
          onPress={() => navigation.replace('Camera', { draftId, slot })}
        />
      </Row>
    );
  }

  return (
    <>
      <PhotoViewer
        photos={listDraftViewerPhotos(draft, photoKey)}
        initialPhotoKey={photoKey}
        renderActions={draft.queue.state === 'editing' ? renderActions : undefined}
      />
      {photoKeyToDelete !== null && (
        <ConfirmationSheet
          icon="trash"
          tone="danger"
          title="Delete this photo?"
          message="It is removed from this inspection."
          confirmLabel="Delete photo"
          cancelLabel="Keep it"
          onConfirm={() => deletePhoto(photoKeyToDelete)}
          onCancel={() => setPhotoKeyToDelete(null)}
        />
      )}
    </>
  );
}
