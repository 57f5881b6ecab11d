import { EMPTY_INSPECTION_INPUT } from './inspection';
import { validateInspection } from './validate-inspection';
import {
  buildChecklist,
  buildDefect,
  buildInspection,
  buildPhoto,
  VIN_WITH_FAILED_CHECK_DIGIT,
} from '../../../tests/support/factories/inspection';

function listErrors(overrides) {
  return validateInspection(buildInspection(overrides));
}

describe('validateInspection', () => {
  it('accepts a complete inspection without defects', () => {
    expect(listErrors({ defects: [] })).toEqual([]);
  });

  it("lists every error of an untouched inspection in the order of the editor's sections", () => {
    expect(validateInspection(EMPTY_INSPECTION_INPUT).map((error) => error.code)).toEqual([
      'invalidVin',
      'invalidOdometer',
      ...Array(5).fill('checklistIncomplete'),
      ...Array(6).fill('photoMissing'),
      'gradeMissing',
    ]);
  });
});

describe('the vehicle section', () => {
  it('rejects a malformed VIN even if it is overridden', () => {
    expect(listErrors({ vin: 'GK51002345', overriddenVin: 'GK51002345' })).toEqual([
      { code: 'invalidVin', message: expect.stringContaining('17 characters') },
    ]);
  });

  it('rejects a failed check digit without an override', () => {
    expect(listErrors({ vin: VIN_WITH_FAILED_CHECK_DIGIT })).toEqual([{ code: 'vinCheckDigitFailed' }]);
  });

  it('accepts an overridden VIN however it is typed', () => {
    expect(listErrors({ vin: 'wvw zzz 1kz aw 000001', overriddenVin: 'WVWZZZ1KZAW000001' })).toEqual([]);
  });

  it('does not apply an override to another VIN', () => {
    expect(listErrors({ vin: 'WVWZZZ1KZAW000002', overriddenVin: 'WVWZZZ1KZAW000001' })).toEqual([
      { code: 'vinCheckDigitFailed' },
    ]);
  });

  it('counts an odometer of 0 as filled in', () => {
    expect(listErrors({ odometerText: '0' })).toEqual([]);
  });

  it('applies the odometer limit after converting miles', () => {
    expect(listErrors({ odometerText: '1,500,000', odometerUnit: 'mi' })).toEqual([
      { code: 'invalidOdometer', message: expect.stringContaining('2,000,000 km') },
    ]);
  });

  it('does not require plate, colour or fuel', () => {
    expect(listErrors({ plate: '', colour: '', fuel: null })).toEqual([]);
  });

  it.each([
    ['plate', 120, []],
    ['plate', 121, [{ code: 'plateTooLong' }]],
    ['colour', 120, []],
    ['colour', 121, [{ code: 'colourTooLong' }]],
  ])('for a %s of %i characters returns %j', (field, length, expectedErrors) => {
    expect(listErrors({ [field]: 'x'.repeat(length) })).toEqual(expectedErrors);
  });
});

describe('the checklist section', () => {
  const failedPaint = {
    checklist: buildChecklist({ paint: 'fail' }),
    checklistNotes: { paint: 'Lacquer peeling' },
    defects: [buildDefect({ checklistItemKeys: ['bodyPanels', 'paint'] })],
  };

  it('counts the unset items of each group', () => {
    const checklist = buildChecklist({ paint: undefined, mirrors: undefined, battery: undefined });

    expect(listErrors({ checklist })).toEqual([
      { code: 'checklistIncomplete', groupKey: 'exterior', unsetCount: 2 },
      { code: 'checklistIncomplete', groupKey: 'electrics', unsetCount: 1 },
    ]);
  });

  it('accepts an Attention item without a note or defect', () => {
    expect(listErrors({ checklist: buildChecklist({ paint: 'attention' }) })).toEqual([]);
  });

  it('accepts a failed item with a note and a linked defect', () => {
    expect(listErrors(failedPaint)).toEqual([]);
  });

  it.each([{}, { paint: ' \n' }])('rejects a failed item when the notes are %j', (checklistNotes) => {
    expect(listErrors({ ...failedPaint, checklistNotes })).toEqual([
      { code: 'failNoteMissing', itemKey: 'paint' },
    ]);
  });

  it('rejects a failed item when the only defect is linked to another item', () => {
    const defects = [buildDefect({ checklistItemKeys: ['bumpers'] })];

    expect(listErrors({ ...failedPaint, defects })).toEqual([
      { code: 'failDefectMissing', itemKey: 'paint' },
    ]);
  });

  it.each([
    [1_000, []],
    [1_001, [{ code: 'noteTooLong', itemKey: 'paint' }]],
  ])('for a note of %i characters returns %j', (length, expectedErrors) => {
    expect(listErrors({ ...failedPaint, checklistNotes: { paint: 'x'.repeat(length) } })).toEqual(
      expectedErrors,
    );
  });

  it('counts an emoji in a note as one character, as the form schemas do', () => {
    expect(listErrors({ ...failedPaint, checklistNotes: { paint: '🔧'.repeat(1_000) } })).toEqual([]);
  });

  it('ignores the hidden note of an item marked OK', () => {
    expect(listErrors({ checklistNotes: { paint: 'x'.repeat(1_001) } })).toEqual([]);
  });
});

describe('the defects section', () => {
  it.each([4, 1_001])('rejects a description of %i characters', (length) => {
    const defect = buildDefect({ description: 'x'.repeat(length) });

    expect(listErrors({ defects: [defect] })).toEqual([
      { code: 'invalidDefectDescription', defectId: defect.id },
    ]);
  });

  it('rejects a defect without a photo', () => {
    const defect = buildDefect({ photoKeys: [] });

    expect(listErrors({ defects: [defect] })).toEqual([{ code: 'defectPhotoMissing', defectId: defect.id }]);
  });

  it('rejects a defect whose photo key has no photo record', () => {
    const defect = buildDefect();
    const { photos } = buildInspection({ defects: [] });

    expect(listErrors({ defects: [defect], photos })).toEqual([
      { code: 'defectPhotoMissing', defectId: defect.id },
    ]);
  });

  it.each([
    [100, []],
    [101, [{ code: 'tooManyDefects' }]],
  ])('for %i defects returns %j', (length, expectedErrors) => {
    expect(listErrors({ defects: Array.from({ length }, () => buildDefect()) })).toEqual(expectedErrors);
  });
});

describe('the photos section', () => {
  const requiredPhotos = buildInspection().photos;

  it.each(['front', 'rear', 'left', 'right', 'interior', 'odometer'])('names the empty slot %s', (slot) => {
    const photos = requiredPhotos.filter((photo) => photo.slot !== slot);

    expect(listErrors({ photos })).toEqual([{ code: 'photoMissing', slot }]);
  });

  it('rejects one photo used for several slots', () => {
    const photos = requiredPhotos.map((photo) => ({ ...photo, key: requiredPhotos[0].key }));

    expect(listErrors({ photos })).toEqual([{ code: 'duplicatePhoto' }]);
  });

  it('rejects one photo used for two defects', () => {
    const inspection = buildInspection({ defects: [buildDefect()] });
    inspection.defects.push(buildDefect({ photoKeys: inspection.defects[0].photoKeys }));

    expect(validateInspection(inspection)).toEqual([{ code: 'duplicatePhoto' }]);
  });

  it.each([
    [200, []],
    [201, [{ code: 'tooManyPhotos' }]],
  ])('for %i photos returns %j', (photoCount, expectedErrors) => {
    const extraPhotos = Array.from({ length: photoCount - requiredPhotos.length }, () => buildPhoto());

    expect(listErrors({ photos: [...requiredPhotos, ...extraPhotos] })).toEqual(expectedErrors);
  });
});

describe('the grade section', () => {
  it('requires a grade', () => {
    expect(listErrors({ grade: null })).toEqual([{ code: 'gradeMissing' }]);
  });

  it('rejects grade A when any defect is major', () => {
    const defects = [buildDefect({ severity: 'minor' }), buildDefect({ severity: 'major' })];

    expect(listErrors({ grade: 'A', defects })).toEqual([{ code: 'gradeAWithMajorDefect' }]);
  });

  it.each([
    ['A', 'moderate'],
    ['B', 'major'],
  ])('accepts grade %s with a %s defect', (grade, severity) => {
    expect(listErrors({ grade, defects: [buildDefect({ severity })] })).toEqual([]);
  });
});
