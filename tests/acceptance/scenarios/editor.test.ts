import { MAX_DEFECT_COUNT, MAX_PHOTO_COUNT } from '@lotmark/domain';
import { screen } from '@testing-library/react-native';

import { fillField, findControl, pressControl } from '../../support/app/controls';
import {
  beginDefect,
  continueInspection,
  launchIntoDraft,
  launchIntoEditor,
  openSection,
  submitInspection,
  takeDefectPhoto,
} from '../../support/app/pages/editor';
import { setUpPhoneAndTeam } from '../../support/app/set-up-phone';
import {
  buildChecklist,
  buildDefect,
  buildInspection,
  buildPhoto,
  VALID_VIN,
  VIN_WITH_FAILED_CHECK_DIGIT,
} from '../../support/factories/inspection';

const { phone, team } = setUpPhoneAndTeam();

function launchIntoDraftWith(overrides) {
  return launchIntoDraft(phone, team, (job) => buildInspection({ jobId: job.id, ...overrides }));
}

it('restores a half-typed defect and its photo after a kill with the camera open', async () => {
  const job = await launchIntoEditor(phone, team);
  await beginDefect('Palm-sized de');
  await takeDefectPhoto();
  await screen.findByText('1 photo taken');

  await phone.relaunchApp();
  await continueInspection(job);
  await pressControl(/Continue the unfinished defect/);

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Palm-sized de');
  expect(await findControl('Dent', 'radio')).toBeChecked();
  expect(await findControl(/^Defect photo 1, (uploaded|on this phone)/)).toBeOnTheScreen();
});

it('clears only the marks of "Mark the rest OK" with Undo', async () => {
  await launchIntoEditor(phone, team);
  await openSection('Checklist');
  await pressControl('Paint: OK', 'radio');
  await pressControl('Mark the rest OK');

  await pressControl('Undo');

  expect(await findControl('Exterior, 1 of 10')).toBeExpanded();
  expect(await findControl('Paint: OK', 'radio')).toBeChecked();
});

describe('the VIN', () => {
  it('is corrected from O to 0 only when the agent accepts the suggestion', async () => {
    await launchIntoEditor(phone, team);
    await fillField('VIN', 'JM1GL1VM6K15O3214');
    expect(screen.getByLabelText('VIN')).toHaveDisplayValue('JM1GL1VM6K15O3214');

    await pressControl(/Use JM1GL1VM6K1503214/);

    expect(screen.getByLabelText('VIN')).toHaveDisplayValue('JM1GL1VM6K1503214');
  });

  it('can be confirmed against its check digit, which the timeline logs', async () => {
    await launchIntoDraft(phone, team);
    await fillField('VIN', VIN_WITH_FAILED_CHECK_DIGIT);

    await pressControl('The VIN is correct');
    await submitInspection();

    expect(await screen.findByRole('listitem', { name: /VIN check digit overridden/ })).toBeOnTheScreen();
  });
});

describe('an error row of a refused Submit', () => {
  it('focuses the invalid field', async () => {
    await launchIntoDraftWith({ odometerText: '' });
    await submitInspection();

    await pressControl(/^Enter the odometer/);

    expect(await screen.findByLabelText('Odometer')).toHaveProp('autoFocus', true);
  });

  it('opens the group of a failed item at its note', async () => {
    await launchIntoDraftWith({ checklist: buildChecklist({ leaks: 'fail' }) });
    await submitInspection();

    await pressControl('Leaks: a Fail needs a note');

    expect(await screen.findByLabelText('Leaks: note')).toBeOnTheScreen();
  });

  it('opens the camera at the missing slot', async () => {
    await launchIntoDraftWith({ photos: [] });
    await submitInspection();

    await pressControl('Odometer photo is missing');

    expect(await screen.findByRole('img', { name: 'Odometer' })).toBeOnTheScreen();
  });
});

describe('with the camera denied', () => {
  it('replaces the photo buttons with a prompt to open Settings', async () => {
    phone.camera.permission = 'denied';
    await launchIntoEditor(phone, team);

    await openSection('Photos');

    expect(await findControl('Open Settings')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /^Take / })).toEqual([]);
  });

  it('takes a typed VIN in place of the scan', async () => {
    phone.camera.permission = 'denied';
    await launchIntoEditor(phone, team);
    await screen.findByText('Camera access is off');

    await fillField('VIN', VALID_VIN);

    expect(screen.getByText(/Check digit matches/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Scan barcode' })).not.toBeOnTheScreen();
  });

  it('shows the photo buttons on return from Settings', async () => {
    phone.camera.permission = 'denied';
    await launchIntoEditor(phone, team);
    await openSection('Photos');

    await pressControl('Open Settings');
    phone.returnToApp();

    expect(await findControl('Take all 6 photos')).toBeOnTheScreen();
  });
});

describe('at a limit', () => {
  it('refuses another defect and names the limit', async () => {
    await launchIntoDraftWith({ defects: Array.from({ length: MAX_DEFECT_COUNT }, () => buildDefect()) });
    await openSection('Defects');

    await pressControl('Add');

    expect(screen.getByText('An inspection holds at most 100 defects')).toBeOnTheScreen();
    expect(screen.queryByText('Add defect')).not.toBeOnTheScreen();
  });

  it('refuses another photo and names the limit', async () => {
    await launchIntoDraftWith({
      photos: Array.from({ length: MAX_PHOTO_COUNT }, () => buildPhoto({ slot: 'front' })),
    });
    await openSection('Photos');
    await pressControl('Take another photo');

    await pressControl('Take photo');

    expect(screen.getByText('An inspection holds at most 200 photos')).toBeOnTheScreen();
    expect(screen.getByText('0 photos taken')).toBeOnTheScreen();
  });
});

describe('after a crash', () => {
  const cameraError = new Error('The camera preview failed to render');

  async function crashInScanner() {
    phone.camera.Preview = () => {
      throw cameraError;
    };
    // React logs every error that a boundary catches.
    console.error.mockImplementationOnce(() => undefined);
    await pressControl('Scan barcode');
    await screen.findByText('Lotmark ran into a problem');
  }

  afterEach(() => {
    console.error.mockClear();
    phone.crashReporter.reportError.mockClear();
  });

  it('reports the error', async () => {
    await launchIntoEditor(phone, team);

    await crashInScanner();

    expect(phone.crashReporter.reportError.mock.calls).toEqual([[cameraError, 'render']]);
  });

  it('restarts with the draft', async () => {
    const job = await launchIntoEditor(phone, team);
    await fillField('Plate', 'KX 482 TD');
    await crashInScanner();

    await pressControl('Restart Lotmark');
    await continueInspection(job);

    expect(await screen.findByLabelText('Plate')).toHaveDisplayValue('KX 482 TD');
  });
});
