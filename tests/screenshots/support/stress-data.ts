import { DEFECT_LOCATIONS, MAX_AMOUNT_CENTS } from '@lotmark/domain';

import { resetWithCompany } from './sample-data';
import { FORD_MONDEO } from '../../../dev/seed/data/cars';
import * as sampleDefects from '../../../dev/seed/data/defects';
import { NORTHGATE_AUCTIONS } from '../../../dev/seed/data/sources';
import type { SampleCar, SampleStep } from '../../../dev/seed/sample-job';
import { seedJob } from '../../../dev/seed/seed-job';
import { updateDocument } from '../../support/emulator/documents';

const MAKE = 'Mercedes-Benz';
const MODEL = 'AMG GT 63 S E Performance 4MATIC+ 4-Door Coupé Edition One';
const DEFECT_TEMPLATES = Object.values(sampleDefects);

const LONG_NAMES = {
  customer: 'Maximiliana Featherstonehaugh-Cholmondeley van der Westhuizen',
  saleAgent: 'Venkatanarasimharajuvaripeta Subramaniam Krishnamurthy',
  localManager: 'María de los Ángeles Fernández de Córdoba y Álvarez',
};

export const LONG_JOB_TITLE = `${MAKE} ${MODEL}`;

export const LONG_NOTE =
  'The catalogue lists earlier repairs to both sides and the roof. Please measure the paint depth on every panel and compare it with https://auctions.example.com/catalogue/2027/january/lot-2027-000214-B/condition-report';

export const CAR_WITH_30_DEFECTS: SampleCar = {
  ...FORD_MONDEO,
  plate: 'EXPORT 2027 ZZ 123456',
  odometerReading: 2_000_000,
  defects: Array.from({ length: 30 }, (_, index) => ({
    ...DEFECT_TEMPLATES[index % DEFECT_TEMPLATES.length],
    location: DEFECT_LOCATIONS[index % DEFECT_LOCATIONS.length],
  })),
};

/** A company with long names, and one job with long texts and the largest budget. */
export async function resetWithStressJob(steps: SampleStep[]) {
  const company = await resetWithCompany();
  for (const [role, name] of Object.entries(LONG_NAMES)) {
    await updateDocument(`users/${company.users[role].id}`, { name });
  }

  await seedJob(
    company,
    {
      customer: 'customer',
      request: { make: MAKE, model: MODEL, yearFrom: 2019, yearTo: 2024, budgetCents: MAX_AMOUNT_CENTS },
      notes: LONG_NOTE,
      source: {
        ...NORTHGATE_AUCTIONS,
        sourceName: 'Koninklijke Nederlandse Automobielveiling Noord-Holland en Omstreken',
        location: 'Hall 14, row CC, Burgemeester van Stamplein-Oost 1204, Industrieterrein Westpoort',
      },
      lotOrStock: '2027-000214-B/EXPORT',
      due: { dayOffset: -2, hour: 10 },
      steps,
    },
    new Date(),
  );
}
