import { useUser } from '@safety/client/react/record-hooks';
import { TEAM_MANAGER_ROLES } from '@safety/core/accounts/records';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import { LinkTabs } from '../ui/link-tabs';
import { Page } from '../ui/page';

export function ReportsLayout({ actions, children }: { actions: ReactNode; children: ReactNode }): ReactNode {
  const { role } = useUser();
  return (
    <Page title="Reports" actions={actions}>
      <LinkTabs label="Reports">
        <NavLink to="/reports" end>
          Figures
        </NavLink>
        <NavLink to="/reports/emergencies">Emergencies</NavLink>
        {TEAM_MANAGER_ROLES.includes(role) && <NavLink to="/reports/musters">Musters and check-ins</NavLink>}
        {TEAM_MANAGER_ROLES.includes(role) && <NavLink to="/reports/board">Board summary</NavLink>}
      </LinkTabs>
      {children}
    </Page>
  );
}
