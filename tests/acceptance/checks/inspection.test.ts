import { screen } from '@testing-library/react-native';

import { COLOR_SCHEMES } from '../../../mobile/src/theme/colors';
import {
  countTaps,
  fillField,
  fillFields,
  findControl,
  pressControl,
  waitUntilRemoved,
} from '../../support/app/controls';
import {
  beginDefect,
  continueInspection,
  fillInspection,
  launchIntoEditor,
  markChecklistOk,
  openSection,
  submitInspection,
  takeDefectPhoto,
  takeRequiredPhotos,
} from '../../support/app/pages/editor';
import { launchIntoJob } from '../../support/app/pages/jobs';
import { waitForSubmittedInspection } from '../../support/app/server-state';
import { setUpPhoneAndTeam } from '../../support/app/set-up-phone';
import { readJob } from '../../support/emulator/documents';
import { createJobInStatus } from '../../support/emulator/jobs';
import { downloadKey } from '../../support/emulator/photos';
import { VALID_VIN } from '../../support/factories/inspection';

const { phone, team } = setUpPhoneAndTeam();

it('check 3: a defect with no severity is not saved, and severity is outlined and named', async () => {
  await launchIntoEditor(phone, team);
  await beginDefect('Palm-sized dent');
  await takeDefectPhoto();
  await pressControl('Done');

  await pressControl('Save defect');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Still needed: Severity$/);
  expect(screen.getByLabelText('Severity')).toHaveStyle({ borderColor: COLOR_SCHEMES.light.danger });
  expect(screen.getByRole('heading', { name: 'Add defect' })).toBeOnTheScreen();
});

it('check 4: Submit without the odometer photo is refused and lists that slot', async () => {
  await launchIntoEditor(phone, team);
  await fillInspection({ photoCount: 5 });

  await submitInspection();

  expect(await screen.findByText('1 thing to fix before you submit')).toBeOnTheScreen();
  expect(await findControl('Odometer photo is missing')).toBeOnTheScreen();
  expect(phone.network.countCalls('submitInspection')).toBe(0);
});

it('check 5: an inspection submitted in airplane mode is sent with every photo on reconnect', async () => {
  const job = await launchIntoEditor(phone, team, 'offline');
  await fillInspection();

  await submitInspection();

  expect(await screen.findByText('Waiting to upload (6 photos)')).toBeOnTheScreen();
  expect(await readJob(job)).toMatchObject({ status: 'assigned' });

  await phone.network.setState('online');

  const { photos } = await waitForSubmittedInspection(job);
  expect(photos.map((photo) => photo.uploaded)).toEqual(Array(6).fill(true));
  for (const { key, slot } of photos) {
    expect(Buffer.from(await downloadKey(team.customer, key)).toString()).toBe(
      `full size of memory://cache/${slot}.jpg`,
    );
  }
  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  await waitUntilRemoved(/^Waiting to upload/);
});

it('check 6: the draft has the same fields and photos after the app is killed', async () => {
  const job = await launchIntoEditor(phone, team);
  await fillFields({ VIN: VALID_VIN, Odometer: '48210', Plate: 'KX 482 TD' });
  await openSection('Checklist');
  await pressControl('Paint: Attention', 'radio');
  await fillField('Paint: note', 'Faded roof');
  await openSection('Photos');
  await takeRequiredPhotos(2);

  await phone.relaunchApp();
  await continueInspection(job);

  expect(await screen.findByText('2 of 6')).toBeOnTheScreen();
  expect(await findControl(/^Front photo/)).toBeOnTheScreen();
  expect(await findControl(/^Left.* photo/)).toBeOnTheScreen();
  await openSection('Checklist');
  expect(await findControl('Paint: Attention', 'radio')).toBeChecked();
  expect(screen.getByLabelText('Paint: note')).toHaveDisplayValue('Faded roof');
  await openSection('Vehicle');
  expect(screen.getByLabelText('VIN')).toHaveDisplayValue(VALID_VIN);
  expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('48210');
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('KX 482 TD');
});

it('a car with no defects takes 21 taps from "Start inspection" to Submit, within the limit of 25', async () => {
  const job = await createJobInStatus(team, 'assigned');
  await launchIntoJob(phone, team.saleAgent, job);

  const tapCount = await countTaps(async () => {
    await pressControl('Start inspection');
    await pressControl('Scan barcode');
    await fillField('Odometer', '48210');
    await pressControl('Next: Checklist');
    await markChecklistOk();
    await pressControl('Next: Defects');
    await pressControl('Next: Photos');
    await takeRequiredPhotos();
    await pressControl('Next: Grade');
    await pressControl('Grade A, Excellent', 'radio');
    await pressControl('Submit inspection');
  });

  expect(tapCount).toBe(21);
  expect(await waitForSubmittedInspection(job)).toMatchObject({
    vin: VALID_VIN,
    odometerKm: 48_210,
    grade: 'A',
  });
});
