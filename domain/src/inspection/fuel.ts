import { z } from 'zod';

export const fuelSchema = z.enum(['petrol', 'diesel', 'hybrid', 'electric', 'plugInHybrid', 'lpg', 'other']);
export type Fuel = z.infer<typeof fuelSchema>;
export const FUELS = fuelSchema.options;

export const FUEL_LABELS: Record<Fuel, string> = {
  petrol: 'Petrol',
  diesel: 'Diesel',
  hybrid: 'Hybrid',
  electric: 'Electric',
  plugInHybrid: 'Plug-in hybrid',
  lpg: 'LPG',
  other: 'Other',
};
