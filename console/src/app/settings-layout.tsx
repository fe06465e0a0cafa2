import { Stack } from '@mantine/core';
import { useUser } from '@safety/client/react/record-hooks';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { NavLink, Outlet } from 'react-router';
import { LinkTabs } from '../ui/link-tabs';
import { listRailEntries } from './features';

const FIRST_TAB_PATH = '/organization';

export function useSettingsEntries(): ReturnType<typeof listRailEntries> {
  const entries = listRailEntries(useUser().role).filter(({ group }) => group === 'Settings');
  return sortBy(entries, [({ path }) => path !== FIRST_TAB_PATH]);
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
