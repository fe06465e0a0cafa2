import type { PermissionName, Permissions, PermissionStatus } from '@safety/phone/device/device';
import { union, without } from 'es-toolkit';
import type { Handset } from '../handset';
import type { HandsetState } from '../handset-state';
import { openApp } from './external-apps';

/** Both platforms grant background location only on top of foreground location. */
function getPermissionStatus({ permissions }: HandsetState, name: PermissionName): PermissionStatus {
  if (name === 'backgroundLocation' && permissions.location !== 'granted') return permissions.location;
  return permissions[name];
}

export function createPermissions(handset: Handset): Permissions {
  const { permissionPrompts } = handset;
  return {
    getStatus: (name) => Promise.resolve(getPermissionStatus(handset.state, name)),
    async request(name) {
      if (handset.state.permissions[name] === 'undetermined') {
        permissionPrompts.setState((names) => union(names, [name]), true);
        await handset.waitUntil(({ permissions }) => permissions[name] !== 'undetermined');
        permissionPrompts.setState((names) => without(names, name), true);
      }
      return getPermissionStatus(handset.state, name);
    },
    async openSettings() {
      await openApp(handset, { app: 'settings' });
    },
  };
}
