import { requireNativeModule } from 'expo';

interface SharedServices {
  getTimeSinceBootMs(): number;
}

interface AndroidServices {
  /** Rejects if the system refuses to start a service from the background. */
  startWakeLockService(title: string, body: string): Promise<boolean>;
  stopWakeLockService(): Promise<boolean>;
  configureRinging(ids: string[], isSilent: boolean, openLabel: string): Promise<void>;
  getSpecialAccess(): Promise<
    Record<'battery' | 'exactAlarms' | 'fullScreen' | 'notificationPolicy', boolean>
  >;
  openAppSetting(intentAction: string): Promise<void>;
  deletePickerFiles(): Promise<void>;
}

interface IosServices {
  allowsTimeSensitiveNotifications(): Promise<boolean>;
}

/** The app's own native module, in `phone/modules/system-services`. */
export const systemServices = requireNativeModule<SharedServices & AndroidServices & IosServices>(
  'SystemServices',
);
