import { listVehicleDetails } from './vehicle-details';
import { buildSubmittedInspection } from '../../../../tests/support/factories/inspection';

it.each([
  ['km', '30,000 km'],
  ['mi', '30,000 mi (48,280 km)'],
])('shows an odometer that was read in %s as "%s"', (odometerUnit, expected) => {
  const inspection = buildSubmittedInspection({ odometerText: '30000', odometerUnit });

  expect(listVehicleDetails(inspection)).toContainEqual({ label: 'Odometer', value: expected });
});
