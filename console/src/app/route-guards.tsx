import { Button } from '@mantine/core';
import { useUser } from '@safety/client/react/record-hooks';
import type { Role } from '@safety/core/viewer';
import { Compass, Lock, TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, Navigate, Outlet } from 'react-router';
import { Page } from '../ui/page';
import { Panel } from '../ui/panel';
import { EmptyState } from '../ui/states';
import { getHomePath } from './features';

export function HomeRedirect(): ReactNode {
  return <Navigate to={getHomePath(useUser().role)} replace />;
}

interface UnavailablePageProps {
  title: string;
  icon: LucideIcon;
  reason: string;
}

function UnavailablePage({ title, icon, reason }: UnavailablePageProps): ReactNode {
  const homeLink = (
    <Button component={Link} to="/" variant="default">
      Go to your start page
    </Button>
  );
  return (
    <Page title={title}>
      <Panel>
        <EmptyState icon={icon} title={reason} action={homeLink} />
      </Panel>
    </Page>
  );
}

export function NotFoundPage(): ReactNode {
  return <UnavailablePage title="Page not found" icon={Compass} reason="There is nothing at this address" />;
}

/** A courtesy only: the server checks the role on every request. */
export function RoleGuard({ roles }: { roles: readonly Role[] }): ReactNode {
  if (roles.includes(useUser().role)) return <Outlet />;
  return <UnavailablePage title="No access" icon={Lock} reason="Your role cannot open this page" />;
}

export function RouteError(): ReactNode {
  return (
    <div role="alert">
      <EmptyState
        icon={TriangleAlert}
        title="This page could not be shown"
        action={<Button onClick={() => location.reload()}>Reload</Button>}
      >
        The connection may have dropped, or the console may have been updated since you opened it.
      </EmptyState>
    </div>
  );
}
