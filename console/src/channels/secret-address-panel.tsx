import { useSession } from '@safety/client/react/session-hooks';
import { useMutation } from '@tanstack/react-query';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import { confirmAction } from '../ui/confirm';
import { notifyError } from '../ui/feedback';
import { Panel } from '../ui/panel';
import { SetupButtons } from './setup-buttons';

interface SecretAddressPanelProps {
  title: string;
  description?: string;
  isListening: boolean;
  createSecret: () => Promise<{ path: string }>;
  /** What fails until the sender has the new address. */
  replacementWarning: string;
  onTurnOff: () => void;
  /** Shows a new address, which the server returns only once. */
  renderDialog: (url: string, onClose: () => void) => ReactNode;
  children: ReactNode;
}

/** Creates, replaces and turns off a secret address that an outside service calls. */
export function SecretAddressPanel({
  isListening,
  createSecret,
  replacementWarning,
  onTurnOff,
  renderDialog,
  children,
  ...panelProps
}: SecretAddressPanelProps): ReactNode {
  const { api } = useSession();
  const secret = useMutation({ mutationFn: createSecret });

  function confirmReplacement(): void {
    confirmAction({
      title: 'Replace the secret address?',
      message: `The old address stops working at once. ${replacementWarning}`,
      confirmLabel: 'Replace',
      onConfirm: () => secret.mutateAsync(),
    });
  }

  return (
    <Panel
      {...panelProps}
      status={
        isListening ? (
          <Annunciator tone="accent" icon={Check} label="Listening" />
        ) : (
          <Annunciator tone="neutral" label="Not set up" />
        )
      }
      actions={
        <SetupButtons
          isConfigured={isListening}
          onConfigure={
            isListening ? confirmReplacement : () => secret.mutate(undefined, { onError: notifyError })
          }
          onTurnOff={onTurnOff}
        />
      }
    >
      {children}
      {secret.data && renderDialog(api.serverUrl + secret.data.path, secret.reset)}
    </Panel>
  );
}
