import { useSession } from '@safety/client/react/session-hooks';
import { alertCommands } from '@safety/core/alerts/commands';
import { useSend } from '../shell/requests';

/** Returns a function that marks the request's alert as read. */
export function useAcknowledgeRequest(requestId: string): () => Promise<void> {
  const send = useSend();
  const { view } = useSession();
  return async () => {
    const alert = view.list('alert').find(({ kind, refId }) => kind === 'request' && refId === requestId);
    if (alert && !alert.ackAt)
      await send(alertCommands.acknowledgeAlert, {
        params: { id: alert.id },
        body: { action: 'acknowledge' },
      });
  };
}
