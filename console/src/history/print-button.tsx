import { Button } from '@mantine/core';
import { Printer } from 'lucide-react';
import type { ReactNode } from 'react';

export function PrintButton(): ReactNode {
  return (
    <Button variant="default" leftSection={<Printer size={18} aria-hidden />} onClick={() => print()}>
      Print
    </Button>
  );
}
