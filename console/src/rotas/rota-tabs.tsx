import { POLICIES_PATH, ROTAS_PATH } from '@safety/core/rotas/console-paths';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import { LinkTabs } from '../ui/link-tabs';

export function RotaTabs(): ReactNode {
  return (
    <LinkTabs label="Rotas and policies">
      <NavLink to={ROTAS_PATH} end>
        Rotas
      </NavLink>
      <NavLink to={POLICIES_PATH}>Escalation policies</NavLink>
    </LinkTabs>
  );
}
