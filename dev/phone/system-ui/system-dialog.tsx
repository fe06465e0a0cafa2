import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface SystemDialogProps {
  title: string;
  /** Handlers by button label. */
  actions: Record<string, () => void>;
  children?: ReactNode;
}

export function SystemDialog({ title, actions, children }: SystemDialogProps): ReactNode {
  return (
    <Modal transparent aria-label={title}>
      <div className="system system-scrim" lang="en" dir="ltr">
        <div className="system-dialog">
          <h2>{title}</h2>
          {children}
          <div className="system-actions">
            {Object.entries(actions).map(([label, onClick]) => (
              <button key={label} onClick={onClick}>
                {label}
              </button>
            ))}
          </div>
        </div>
      </div>
    </Modal>
  );
}
