import { Stack } from '@mantine/core';
import { useUser } from '@safety/client/react/record-hooks';
import type { ReactNode } from 'react';
import { NavLink, Outlet } from 'react-router';
import { LinkTabs } from '../ui/link-tabs';
import { listRailEntries } from './features';

export function useSettingsEntries(): ReturnType<typeof listRailEntries> {
  return listRailEntries(useUser().role).filter(({ group }) => group === 'Settings');
}

export function SettingsLayout(): ReactNode {
  const entries = useSettingsEntries();
  return (
    <Stack gap="lg">
      <LinkTabs label="Settings">
        {entries.map(({ path, label }) => (
          <NavLink key={path} to={path}>
            {label}
          </NavLink>
        ))}
      </LinkTabs>
      <Outlet />
    </Stack>
  );
}
