import { listCaptionedPhotos, listDraftViewerPhotos } from './photo-captions';
import { buildDraft, QUEUED } from '../../../../tests/support/factories/draft';
import { buildDefect, buildInspection, buildPhoto } from '../../../../tests/support/factories/inspection';
import { createDefectForm } from '../drafts/draft-defects';

const defect = buildDefect();
const inspection = buildInspection({ defects: [defect, buildDefect()] });
const frontPhotoKey = inspection.photos[0].key;

describe('listCaptionedPhotos', () => {
  it('sorts photos in walk-around order', () => {
    const photos = ['other', 'rear', 'front', 'left'].map((slot) => buildPhoto({ slot }));

    const sortedPhotos = listCaptionedPhotos({ photos, defects: [] });

    expect(sortedPhotos.map(({ slot }) => slot)).toEqual(['front', 'left', 'rear', 'other']);
  });

  it('captions the photo of a defect with that defect', () => {
    const photo = listCaptionedPhotos(inspection).find(({ key }) => key === defect.photoKeys[0]);

    expect(photo).toMatchObject({ title: 'Dent · Left front door', description: defect.description });
  });
});

describe('listDraftViewerPhotos', () => {
  it('holds no defect photo when it is opened from the Photos section', () => {
    const photos = listDraftViewerPhotos(buildDraft({ inspection }), frontPhotoKey);

    expect(photos.map(({ slot }) => slot)).toEqual([
      'front',
      'left',
      'rear',
      'right',
      'interior',
      'odometer',
    ]);
  });

  it('holds only the photos of the defect form that opened it', () => {
    const draft = buildDraft({ inspection, defectForm: createDefectForm(defect) });

    expect(listDraftViewerPhotos(draft, defect.photoKeys[0]).map(({ key }) => key)).toEqual(defect.photoKeys);
  });

  it('holds every photo of a read-only draft', () => {
    expect(listDraftViewerPhotos(buildDraft({ inspection, queue: QUEUED }), frontPhotoKey)).toHaveLength(8);
  });
});
