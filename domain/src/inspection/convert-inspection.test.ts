import { createInspection, createInspectionInput, summarizeInspection } from './convert-inspection';
import { validateInspection } from './validate-inspection';
import {
  buildChecklist,
  buildDefect,
  buildSubmittedInspection,
  VIN_WITH_FAILED_CHECK_DIGIT,
} from '../../../tests/support/factories/inspection';

describe('createInspection', () => {
  it('normalizes the typed vehicle fields', () => {
    const inspection = buildSubmittedInspection({
      vin: 'jm1 gl1vm6-k1503214',
      plate: ' kx 482 td ',
      colour: ' Blue ',
    });

    expect(inspection).toMatchObject({ vin: 'JM1GL1VM6K1503214', plate: 'KX 482 TD', colour: 'Blue' });
  });

  it('stores kilometres together with the reading and unit as entered', () => {
    const inspection = buildSubmittedInspection({ odometerText: '30,000', odometerUnit: 'mi' });

    expect(inspection).toMatchObject({ odometerKm: 48_280, odometerReading: 30_000, odometerUnit: 'mi' });
  });

  it('records the override of a failed check digit', () => {
    const vin = VIN_WITH_FAILED_CHECK_DIGIT;

    expect(buildSubmittedInspection({ vin, overriddenVin: vin }).isVinOverridden).toBe(true);
  });

  it('records no override once the VIN has been corrected', () => {
    expect(buildSubmittedInspection({ overriddenVin: VIN_WITH_FAILED_CHECK_DIGIT }).isVinOverridden).toBe(
      false,
    );
  });

  it('stores only the non-blank notes of items that are not OK', () => {
    const inspection = buildSubmittedInspection({
      checklist: buildChecklist({ paint: 'attention', seats: 'attention', leaks: 'ok' }),
      checklistNotes: { paint: ' Faded ', seats: ' ', leaks: 'Typed before the mark changed' },
    });

    expect(inspection.checklistNotes).toStrictEqual({ paint: 'Faded' });
  });

  it('marks every photo uploaded', () => {
    expect(buildSubmittedInspection().photos.map((photo) => photo.uploaded)).toEqual(Array(6).fill(true));
  });

  it.each(['<img src=x>', 'Dent 👨‍🔧 of 2 cm²', 'خدش بطول ١٠ سم'])(
    'keeps the description %p as typed',
    (description) => {
      const inspection = buildSubmittedInspection({ defects: [buildDefect({ description })] });

      expect(inspection.defects[0].description).toBe(description);
    },
  );
});

describe('createInspectionInput', () => {
  const returnedInspection = buildSubmittedInspection({
    vin: VIN_WITH_FAILED_CHECK_DIGIT,
    overriddenVin: VIN_WITH_FAILED_CHECK_DIGIT,
    odometerText: '030000.4',
    odometerUnit: 'mi',
    checklist: buildChecklist({ paint: 'fail' }),
    checklistNotes: { paint: 'Lacquer peeling' },
    defects: [buildDefect({ checklistItemKeys: ['paint'] }), buildDefect({ estimatedCostCents: null })],
  });

  it('prefills an input that can be submitted unchanged', () => {
    expect(validateInspection(createInspectionInput(returnedInspection))).toEqual([]);
  });

  it('loses no field in a round trip', () => {
    const { jobId, revision, agentId, agentName, submittedAt } = returnedInspection;

    const input = createInspectionInput(returnedInspection);
    const inspection = createInspection(input, { jobId, revision, agentId, agentName, submittedAt });

    expect(inspection).toStrictEqual(returnedInspection);
  });
});

describe('summarizeInspection', () => {
  it('collects the fields that a job card shows', () => {
    const inspection = buildSubmittedInspection({
      revision: 2,
      grade: 'C',
      defects: [buildDefect({ estimatedCostCents: 28_000 }), buildDefect({ estimatedCostCents: 9_000 })],
    });

    expect(summarizeInspection(inspection)).toEqual({
      revision: 2,
      vin: inspection.vin,
      plate: inspection.plate,
      grade: 'C',
      odometerKm: inspection.odometerKm,
      defectCount: 2,
      repairTotalCents: 37_000,
      unestimatedDefectCount: 0,
      coverPhotoKey: inspection.photos.find((photo) => photo.slot === 'left').key,
    });
  });
});
