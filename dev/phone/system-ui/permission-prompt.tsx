import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Handset } from '../handset';
import { PERMISSION_LABELS } from '../permission-labels';
import { SystemDialog } from './system-dialog';

export function PermissionPrompt({ handset }: { handset: Handset }): ReactNode {
  const [name] = useStore(handset.permissionPrompts);
  if (!name) return null;
  return (
    <SystemDialog
      title={`Allow this app to use ${PERMISSION_LABELS[name].toLowerCase()}?`}
      actions={{
        Deny: () => handset.update({ permissions: { [name]: 'denied' } }),
        Allow: () => handset.update({ permissions: { [name]: 'granted' } }),
      }}
    />
  );
}
