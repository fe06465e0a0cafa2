import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { NavigatorScreenParams } from '@react-navigation/native';

/** In the order of the tab bar. */
export const TAB_NAMES = ['Map', 'Feed', 'Safety', 'Team', 'Alerts', 'Settings'] as const;
export type TabName = (typeof TAB_NAMES)[number];
export type TabParams = Record<TabName, undefined>;

/** The params of every stack screen, by name. Each feature adds its own by interface augmentation. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}
export type ScreenName = Exclude<keyof ScreenParams, 'Tabs'>;

/** React Navigation needs a type alias here, since an interface has no implicit index signature. */
export type StackParams = { [Name in keyof ScreenParams]: ScreenParams[Name] };
export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<StackParams, Name>;

type ScreenRoute<Name extends ScreenName> = undefined extends ScreenParams[Name]
  ? { screen: Name; params?: ScreenParams[Name] }
  : { screen: Name; params: ScreenParams[Name] };

export type Route = { tab: TabName } | { [Name in ScreenName]: ScreenRoute<Name> }[ScreenName];
