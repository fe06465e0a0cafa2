import { ActionIcon, Drawer } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ModalsProvider } from '@mantine/modals';
import { useOrg, useUser } from '@safety/client/react/record-hooks';
import { Menu } from 'lucide-react';
import { useEffect, useRef, type ReactNode } from 'react';
import { Outlet, ScrollRestoration, useLocation, useNavigation } from 'react-router';
import { Brand } from '../shell/brand';
import { FeaturesContext } from '../shell/features-context';
import { TabTitle } from '../shell/tab-title';
import { ConnectionBar } from './connection-bar';
import { FEATURES, WIDGETS } from './features';
import classes from './layout.module.css';
import { Rail } from './rail';

export function Layout(): ReactNode {
  const { role } = useUser();
  const org = useOrg();
  const { pathname } = useLocation();
  const isNavigating = useNavigation().state !== 'idle';
  const [isMenuOpen, menu] = useDisclosure();
  const mainRef = useRef<HTMLElement>(null);
  const focusedPathname = useRef(pathname);

  // A navigation moves keyboard and screen reader focus to the new page, as a page load would.
  useEffect(() => {
    const isHomeRedirect = focusedPathname.current === '/';
    if (focusedPathname.current !== pathname && !isHomeRedirect)
      mainRef.current?.focus({ preventScroll: true });
    focusedPathname.current = pathname;
  }, [pathname]);

  return (
    <div className={classes.shell}>
      <a href="#main" className={classes.skipLink}>
        Skip to content
      </a>
      <div className={`${classes.sidebar} bezel screen-only`}>
        <Rail />
      </div>
      <Drawer
        opened={isMenuOpen}
        onClose={menu.close}
        title="Menu"
        size={280}
        classNames={{ content: `${classes.drawer} bezel`, body: classes.drawerBody }}
      >
        <Rail onNavigate={menu.close} />
      </Drawer>
      <div className={classes.column}>
        <header className={`${classes.header} screen-only`}>
          <div className={`${classes.topBar} bezel`}>
            <ActionIcon aria-label="Open menu" color="neutral" onClick={menu.open}>
              <Menu aria-hidden />
            </ActionIcon>
            <Brand subtitle={org.name} />
          </div>
          <ConnectionBar />
          {WIDGETS.map(({ roles, Component }, index) => roles.includes(role) && <Component key={index} />)}
        </header>
        <main id="main" ref={mainRef} tabIndex={-1} aria-busy={isNavigating} className={classes.main}>
          <FeaturesContext value={FEATURES}>
            <ModalsProvider>
              <Outlet />
            </ModalsProvider>
          </FeaturesContext>
        </main>
      </div>
      <TabTitle />
      <ScrollRestoration />
    </div>
  );
}
