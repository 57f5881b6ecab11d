export interface SystemSettings {
  /** Opens this app's page in the system Settings. */
  openAppSettings: () => Promise<void>;
}
