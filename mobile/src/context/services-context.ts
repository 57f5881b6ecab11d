import type { Firestore } from 'firebase/firestore';
import { createContext } from 'react';

import { useRequiredContext } from './use-required-context';
import type { AppServices } from '../services/app-services';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useFirestore(): Firestore {
  return useServices().firebase.firestore;
}
