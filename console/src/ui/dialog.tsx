import { Modal } from '@mantine/core';
import { useEffect, useState, type ReactNode } from 'react';

interface DialogProps {
  title: string;
  /** In pixels, for a dialog that needs more than the theme's width. */
  width?: number;
  onClose: () => void;
  children: ReactNode;
}

/** A modal that is open while it is mounted, so its content starts with fresh state each time. */
export function Dialog({ title, width, onClose, children }: DialogProps): ReactNode {
  // Mantine returns focus when `opened` turns false, which never happens to a modal that unmounts.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);
  return (
    <Modal
      opened
      title={title}
      size={width}
      onClose={onClose}
      closeOnClickOutside={false}
      returnFocus={false}
    >
      {children}
    </Modal>
  );
}
