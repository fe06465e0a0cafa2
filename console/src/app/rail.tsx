import { Box, Text } from '@mantine/core';
import { useOrg, useUser } from '@safety/client/react/record-hooks';
import { CircleUserRound, LogOut, Settings } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, NavLink, useLocation, useNavigate } from 'react-router';
import { ACCOUNT_PATH } from '../accounts/feature';
import { ROLE_LABELS } from '../accounts/roles';
import { Brand } from '../shell/brand';
import { useClient } from '../shell/client-context';
import { RAIL_GROUPS, type RailEntry } from '../shell/console-feature';
import { IconButton } from '../ui/buttons';
import { SectionCaption } from '../ui/section-caption';
import { ConnectionAnnunciator } from './connection-bar';
import { listRailEntries } from './features';
import classes from './rail.module.css';
import { useSettingsEntries } from './settings-layout';

interface RailProps {
  onNavigate?: () => void;
}

function RailLink({
  path,
  label,
  icon: Icon,
  Badge,
  useIsShown = () => true,
  onNavigate,
}: RailEntry & RailProps & { path: string }): ReactNode {
  if (!useIsShown()) return null;
  return (
    <NavLink to={path} className={classes.link} onClick={onNavigate}>
      <Icon size={18} aria-hidden />
      <span className={classes.label}>{label}</span>
      {Badge && <Badge />}
    </NavLink>
  );
}

function SettingsLink({ onNavigate }: RailProps): ReactNode {
  const { pathname } = useLocation();
  const paths = useSettingsEntries().map(({ path }) => path);
  if (!paths[0]) return null;
  return (
    <Link
      to={paths[0]}
      aria-current={paths.includes(pathname) ? 'page' : undefined}
      className={classes.link}
      onClick={onNavigate}
    >
      <Settings size={18} aria-hidden />
      <span className={classes.label}>Settings</span>
    </Link>
  );
}

export function Rail({ onNavigate }: RailProps): ReactNode {
  const client = useClient();
  const user = useUser();
  const org = useOrg();
  const navigate = useNavigate();
  const entries = listRailEntries(user.role);

  async function signOut(): Promise<void> {
    await client.signOut();
    await navigate('/');
  }

  return (
    <nav aria-label="Main" className={classes.rail}>
      <Box p="md">
        <Brand subtitle={org.name} />
      </Box>
      <div className={classes.groups}>
        {RAIL_GROUPS.map((group) => (
          <div key={group} role="group" aria-label={group} className={classes.group}>
            <Box ps="md" pt="md" pb="xs">
              <SectionCaption>{group}</SectionCaption>
            </Box>
            {entries
              .filter((entry) => entry.group === group)
              .map((entry) => (
                <RailLink key={entry.path} {...entry} onNavigate={onNavigate} />
              ))}
            {group === 'Administration' && <SettingsLink onNavigate={onNavigate} />}
          </div>
        ))}
      </div>
      <Box px="md" py="sm">
        <ConnectionAnnunciator />
      </Box>
      <div className={classes.account}>
        <NavLink to={ACCOUNT_PATH} className={classes.link} onClick={onNavigate}>
          <CircleUserRound size={18} aria-hidden />
          <div className={classes.label}>
            <Text size="sm" fw={700} truncate>
              {user.displayName}
            </Text>
            <Text size="xs" c="dimmed" truncate>
              {ROLE_LABELS[user.role]} · My account
            </Text>
          </div>
        </NavLink>
        <IconButton icon={LogOut} label="Sign out" onClick={() => void signOut()} />
      </div>
    </nav>
  );
}
