import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackHeaderProps } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useIsRouteHidden } from '../app-lock/hooks';
import { messages as lockMessages } from '../app-lock/messages';
import { PartBoundary } from '../shell/error-boundaries';
import type { ScreenDefinition } from '../shell/feature';
import { useRuntime } from '../shell/hooks';
import type { ScreenName, StackParams } from '../shell/routes';
import { Header } from '../ui/header';
import { useTranslate } from '../ui/locale';
import { useTheme } from '../ui/theme';
import { ScreenNoticeBar } from './notice-bar';
import { ScreenScope } from './screen-scope';
import { TabsScreen } from './tabs-screen';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactNode {
  const { features } = useRuntime();
  const t = useTranslate();
  const { scheme, colors, direction } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.ground },
    }),
    [scheme, colors],
  );
  const screenEntries = features.flatMap(({ screens = {} }) => Object.entries<unknown>(screens)) as [
    ScreenName,
    ScreenDefinition<ScreenName>,
  ][];
  return (
    <NavigationContainer theme={navigationTheme} direction={direction} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ header: renderHeader }}
        screenLayout={({ children }) => <ScreenScope>{children}</ScreenScope>}
      >
        <Stack.Screen name="Tabs" component={TabsScreen} options={{ headerShown: false }} />
        {screenEntries.map(([name, { title, component }]) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title: t(title) }} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const renderHeader = (props: NativeStackHeaderProps): ReactNode => <ScreenHeader {...props} />;

function ScreenHeader({ navigation, route, options, back }: NativeStackHeaderProps): ReactNode {
  const t = useTranslate();
  const isHidden = useIsRouteHidden(route);
  const canGoBack = back !== undefined && options.headerBackVisible !== false;
  return (
    <>
      <Header
        title={isHidden ? t(lockMessages.locked) : (options.title ?? route.name)}
        onBack={canGoBack ? () => navigation.goBack() : undefined}
        actions={<PartBoundary>{!isHidden && options.headerRight?.({ canGoBack })}</PartBoundary>}
      />
      <ScreenNoticeBar />
    </>
  );
}
