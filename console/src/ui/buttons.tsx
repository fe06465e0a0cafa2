import { ActionIcon, Button, Tooltip } from '@mantine/core';
import { Plus, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

export function AddButton({ onClick, children }: { onClick: () => void; children: string }): ReactNode {
  return (
    <Button leftSection={<Plus size={18} aria-hidden />} onClick={onClick}>
      {children}
    </Button>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  /** Its accessible name and tooltip. */
  label: string;
  onClick: () => void;
}

export function IconButton({ icon: Icon, label, onClick }: IconButtonProps): ReactNode {
  return (
    <Tooltip label={label}>
      <ActionIcon aria-label={label} color="neutral" onClick={onClick}>
        <Icon size={18} aria-hidden />
      </ActionIcon>
    </Tooltip>
  );
}
