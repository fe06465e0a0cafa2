import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PermissionName, Permissions, PermissionStatus } from './device';

interface PermissionResponse {
  status: string;
  granted: boolean;
  canAskAgain: boolean;
}

type PermissionCalls = Record<'get' | 'request', () => Promise<PermissionResponse>>;

/** The crop picker cannot report a permission's status, which is all that expo-image-picker is used for. */
const CALLS: Record<PermissionName, PermissionCalls> = {
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  backgroundLocation: {
    get: Location.getBackgroundPermissionsAsync,
    request: Location.requestBackgroundPermissionsAsync,
  },
  notifications: { get: Notifications.getPermissionsAsync, request: Notifications.requestPermissionsAsync },
  camera: { get: ImagePicker.getCameraPermissionsAsync, request: ImagePicker.requestCameraPermissionsAsync },
  photoLibrary: {
    get: ImagePicker.getMediaLibraryPermissionsAsync,
    request: ImagePicker.requestMediaLibraryPermissionsAsync,
  },
};

async function callPermission(name: PermissionName, call: keyof PermissionCalls): Promise<PermissionStatus> {
  // Android's system photo picker needs no permission.
  if (name === 'photoLibrary' && Platform.OS === 'android') return 'granted';
  const { status, granted, canAskAgain } = await CALLS[name][call]();
  if (status === 'granted') return 'granted';
  // Android says `denied` while it would still prompt, and sets `granted` for notifications that are switched off.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export const permissions: Permissions = {
  getStatus: (name) => callPermission(name, 'get'),
  request: (name) => callPermission(name, 'request'),
  openSettings: () => Linking.openSettings(),
};
