import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import type { Client } from '@safety/client/client';
import type { ReactNode } from 'react';
import { RouterProvider } from 'react-router/dom';
import { resolveCssVariables } from '../ui/colors';
import { theme } from '../ui/theme';
import { router } from './router';
import { ClientContext } from '../shell/client-context';

export function App({ client }: { client: Client }): ReactNode {
  return (
    // Every color is a `light-dark()` pair, so Mantine's light rules draw both themes. See ui/colors.ts.
    <MantineProvider theme={theme} cssVariablesResolver={resolveCssVariables} forceColorScheme="light">
      <Notifications position="bottom-right" className="screen-only" />
      <ClientContext value={client}>
        <RouterProvider router={router} />
      </ClientContext>
    </MantineProvider>
  );
}
