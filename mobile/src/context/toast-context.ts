import { createContext } from 'react';

import { useRequiredContext } from './use-required-context';

export interface Toast {
  message: string;
  kind: 'success' | 'warning';
  action?: { label: string; onPress: () => void };
}

/** Replaces the current toast. Returns a function that dismisses this one. */
export type ShowToast = (toast: Toast) => () => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
