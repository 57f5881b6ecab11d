import {
  convertToKm,
  formatInteger,
  FUEL_LABELS,
  GRADE_LABELS,
  odometerInputSchema,
  type Inspection,
  type InspectionInput,
  type OdometerUnit,
} from '@lotmark/domain';

import type { Detail } from '../format/detail';
import { formatDate, formatTime } from '../format/format-date';
import { formatKm } from '../format/format-job';

export const VIN_OVERRIDE_NOTICE = {
  title: 'VIN confirmed by the agent',
  message: "Its check digit doesn't match, which is normal outside North America and China.",
};

export function formatTypedOdometer({ odometerText, odometerUnit }: InspectionInput): string | null {
  const reading = odometerInputSchema.safeParse(odometerText).data;
  return reading === undefined ? null : formatOdometer(reading, odometerUnit);
}

export function listVehicleDetails(inspection: Inspection): Detail[] {
  return [
    ...listCommonDetails(inspection, formatOdometer(inspection.odometerReading, inspection.odometerUnit)),
    { label: 'Inspected by', value: inspection.agentName },
    {
      label: 'Submitted',
      value: `${formatDate(inspection.submittedAt)}, ${formatTime(inspection.submittedAt)}`,
    },
  ];
}

export function listDraftVehicleDetails(inspection: InspectionInput): Detail[] {
  const { grade } = inspection;
  return [
    ...listCommonDetails(inspection, formatTypedOdometer(inspection) ?? inspection.odometerText),
    { label: 'Grade', value: grade && `${grade}, ${GRADE_LABELS[grade]}` },
  ];
}

function listCommonDetails(
  { vin, plate, colour, fuel }: Inspection | InspectionInput,
  odometer: string,
): Detail[] {
  return [
    { label: 'VIN', value: vin },
    { label: 'Plate', value: plate },
    { label: 'Odometer', value: odometer },
    { label: 'Colour', value: colour },
    { label: 'Fuel', value: fuel && FUEL_LABELS[fuel] },
  ];
}

function formatOdometer(reading: number, unit: OdometerUnit): string {
  const distance = formatKm(convertToKm(reading, unit));
  return unit === 'km' ? distance : `${formatInteger(reading)} mi (${distance})`;
}
