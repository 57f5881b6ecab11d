import { create } from 'zustand';

/** The dev app needs no settings, so this store simulates a build that lacks some. */
export const useMissingSettingsStore = create<{ missingSettings: string[] }>(() => ({ missingSettings: [] }));

export function setMissingSettings(missingSettings: string[]): void {
  useMissingSettingsStore.setState({ missingSettings });
}
