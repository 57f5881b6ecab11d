import {
  BONNET_CHIPS,
  BUMPER_CRACK,
  BUMPER_SCRATCH,
  DOOR_DENT,
  QUARTER_DENT,
  SILL_RUST,
  WHEEL_SCRATCH,
  WING_RUST,
} from './defects';
import type { SampleCar } from '../sample-job';

export const BMW_320D: SampleCar = {
  vin: 'WBA8C5C53JA412873',
  plate: 'LM 905 RA',
  odometerReading: 112_480,
  odometerUnit: 'km',
  colour: 'Red',
  fuel: 'diesel',
  attentionNotes: { leftRearTyre: '3 mm of tread left' },
  defects: [DOOR_DENT, WHEEL_SCRATCH],
};

export const SKODA_SUPERB: SampleCar = {
  vin: 'TMBAH7NP3L7038412',
  plate: 'TR 316 NB',
  odometerReading: 86_930,
  odometerUnit: 'km',
  colour: 'Silver',
  fuel: 'diesel',
  attentionNotes: { carpets: 'Worn in the footwell on the left', battery: 'Slow to crank when cold' },
  defects: [DOOR_DENT, BUMPER_SCRATCH],
};

/** Its VIN has no valid check digit. */
export const VOLKSWAGEN_PASSAT: SampleCar = {
  vin: 'WVWZZZ3CZKE071482',
  plate: 'GH 274 PS',
  odometerReading: 97_150,
  odometerUnit: 'km',
  colour: 'Grey',
  fuel: 'diesel',
  attentionNotes: { keysAndDocuments: 'One key only' },
  defects: [BUMPER_CRACK, BONNET_CHIPS],
};

export const MERCEDES_C_200: SampleCar = {
  vin: 'WDD2050080F731655',
  plate: 'ZD 650 KV',
  odometerReading: 61_740,
  odometerUnit: 'km',
  colour: 'Blue',
  fuel: 'petrol',
  attentionNotes: { paint: 'Light swirl marks on the bonnet' },
  defects: [DOOR_DENT, BUMPER_SCRATCH],
};

export const VOLVO_S60: SampleCar = {
  vin: '7JR102FK2LG041266',
  plate: 'PN 118 XE',
  odometerReading: 32_600,
  odometerUnit: 'km',
  colour: 'White',
  fuel: 'plugInHybrid',
  attentionNotes: {},
  defects: [],
};

export const KIA_OPTIMA: SampleCar = {
  vin: '5XXGT4L3XJG219504',
  plate: 'RB 733 JL',
  odometerReading: 128_900,
  odometerUnit: 'km',
  colour: 'Green',
  fuel: 'petrol',
  attentionNotes: { seats: 'Bolster worn on the left front seat', wheelsAndBrakes: 'Front discs lipped' },
  defects: [BUMPER_CRACK, QUARTER_DENT, BONNET_CHIPS, WHEEL_SCRATCH],
};

export const AUDI_A4: SampleCar = {
  vin: 'WAUENAF4XKA087312',
  plate: 'HS 029 MT',
  odometerReading: 74_320,
  odometerUnit: 'km',
  colour: 'Grey',
  fuel: 'petrol',
  attentionNotes: { wipersAndHorn: 'Blades smear' },
  defects: [BUMPER_SCRATCH, WHEEL_SCRATCH],
};

export const JAGUAR_XE: SampleCar = {
  vin: 'SAJAB4BN0HA953118',
  plate: 'YK17 WPD',
  odometerReading: 41_250,
  odometerUnit: 'mi',
  colour: 'Red',
  fuel: 'diesel',
  attentionNotes: { spareTyre: 'Sealant is out of date' },
  defects: [QUARTER_DENT],
};

export const TOYOTA_CAMRY: SampleCar = {
  vin: '4T1B21HK9KU512846',
  plate: 'VF 541 DG',
  odometerReading: 55_080,
  odometerUnit: 'km',
  colour: 'Silver',
  fuel: 'hybrid',
  attentionNotes: {},
  defects: [BUMPER_SCRATCH],
};

export const FORD_MONDEO: SampleCar = {
  vin: '3FA6P0LU0JR184027',
  plate: '',
  odometerReading: 184_660,
  odometerUnit: 'km',
  colour: 'Blue',
  fuel: 'hybrid',
  attentionNotes: { leaks: 'Oil film under the sump', odour: 'Damp carpet in the boot' },
  defects: [SILL_RUST, WING_RUST, DOOR_DENT],
};

export const HONDA_ACCORD: SampleCar = {
  vin: '1HGCV1F37KA066291',
  plate: 'CW 807 HF',
  odometerReading: 68_400,
  odometerUnit: 'km',
  colour: 'White',
  fuel: 'petrol',
  attentionNotes: { rightFrontTyre: 'Worn on the inner edge' },
  defects: [BONNET_CHIPS, WHEEL_SCRATCH],
};
