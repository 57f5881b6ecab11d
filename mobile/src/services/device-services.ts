import type { AppServices } from './app-services';
import { expoCamera } from './camera/expo-camera';
import { netInfoConnectivity } from './connectivity/netinfo-connectivity';
import { nativeDatePicker } from './date-picker/native-date-picker';
import { createExpoPhotoFileStore } from './photo-file-store/expo-photo-file-store';
import { expoReportExporter } from './report-exporter/expo-report-exporter';
import { nativeSystemSettings } from './system-settings/native-system-settings';

/** The services that need the phone but no server or setting. */
export type DeviceServices = Pick<
  AppServices,
  'camera' | 'connectivity' | 'datePicker' | 'photoFileStore' | 'reportExporter' | 'systemSettings'
>;

export function createDeviceServices(): DeviceServices {
  return {
    camera: expoCamera,
    connectivity: netInfoConnectivity,
    datePicker: nativeDatePicker,
    photoFileStore: createExpoPhotoFileStore(),
    reportExporter: expoReportExporter,
    systemSettings: nativeSystemSettings,
  };
}
