import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { sortBy } from 'es-toolkit';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../ui/header';
import { useTranslate } from '../ui/locale';
import { PartBoundary, ScreenBoundary } from './error-boundaries';
import type { TabDefinition } from './feature';
import { useRuntime, useUser } from './hooks';
import { TabNoticeBar } from './notice-bar';
import { NoticeSources } from './notices';
import { useNotificationTaps } from './notification-taps';
import { TAB_NAMES, type TabParams } from './routes';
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
  if (!tab) return null;
  const { name, title, HeaderActions } = tab;
  return (
    <>
      <Header
        title={t(title)}
        actions={<PartBoundary key={name}>{HeaderActions && <HeaderActions />}</PartBoundary>}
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
      <ScreenBoundary>{children}</ScreenBoundary>
    </SafeAreaInsetsContext>
  );
}
