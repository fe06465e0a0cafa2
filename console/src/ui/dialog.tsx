import { Modal } from '@mantine/core';
import { useEffect, useState, type ReactNode } from 'react';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal that is open while it is mounted, so its content starts with fresh state each time. */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  // Mantine returns focus when `opened` turns false, which never happens to a modal that unmounts.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);
  return (
    <Modal opened title={title} onClose={onClose} closeOnClickOutside={false} returnFocus={false}>
      {children}
    </Modal>
  );
}
