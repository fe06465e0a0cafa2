import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useUser } from '@safety/client/react/record-hooks';
import { sortBy } from 'es-toolkit';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsRouteHidden } from '../app-lock/hooks';
import { PartBoundary } from '../shell/error-boundaries';
import type { TabDefinition } from '../shell/feature';
import { useRuntime } from '../shell/hooks';
import { NoticeSources } from '../shell/notices';
import { TAB_NAMES, type TabParams } from '../shell/routes';
import { Header } from '../ui/header';
import { useTranslate } from '../ui/locale';
import { TabNoticeBar } from './notice-bar';
import { useNotificationTaps } from './notification-taps';
import { ScreenScope } from './screen-scope';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabsScreen(): ReactNode {
  const tabs = useVisibleTabs();
  useNotificationTaps();
  return (
    <>
      <NoticeSources />
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => (
          <>
            <TabHeader tab={tabs.find(({ name }) => name === state.routes[state.index]?.name)} />
            {children}
          </>
        )}
        screenLayout={({ children }) => <TabContent>{children}</TabContent>}
        tabBar={({ state, navigation, insets }) => (
          <TabBar
            tabs={tabs}
            selectedName={state.routes[state.index]?.name}
            bottomInset={insets.bottom}
            onSelect={(name) => navigation.navigate(name)}
          />
        )}
      >
        {tabs.map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </>
  );
}

function useVisibleTabs(): TabDefinition[] {
  const { features } = useRuntime();
  const { role } = useUser();
  const visibleTabs = features
    .flatMap(({ tabs = [] }) => tabs)
    .filter(({ roles }) => roles?.includes(role) ?? true);
  return sortBy(visibleTabs, [({ name }) => TAB_NAMES.indexOf(name)]);
}

function TabHeader({ tab }: { tab: TabDefinition | undefined }): ReactNode {
  const t = useTranslate();
  const isHidden = useIsRouteHidden({ name: tab?.name ?? '' });
  if (!tab) return null;
  const { name, title, HeaderActions } = tab;
  return (
    <>
      <Header
        title={t(title)}
        actions={<PartBoundary key={name}>{HeaderActions && !isHidden && <HeaderActions />}</PartBoundary>}
      />
      <TabNoticeBar />
    </>
  );
}

/** The header and the tab bar already cover the top and bottom insets. */
function TabContent({ children }: PropsWithChildren): ReactNode {
  const windowInsets = useSafeAreaInsets();
  const insets = useMemo(() => ({ ...windowInsets, top: 0, bottom: 0 }), [windowInsets]);
  return (
    <SafeAreaInsetsContext value={insets}>
      <ScreenScope>{children}</ScreenScope>
    </SafeAreaInsetsContext>
  );
}
