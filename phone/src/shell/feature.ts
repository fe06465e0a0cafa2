import type { SignOutCause } from '@safety/client/client';
import type { OutboxEntry } from '@safety/client/outbox/outbox-entry';
import type { Session } from '@safety/client/session';
import type { AlertKind, AlertTarget, PushPayload } from '@safety/core/alert-kinds';
import type { Emergency } from '@safety/core/emergencies/records';
import type { Fix } from '@safety/core/geography/position';
import type { Message, Translate } from '@safety/core/i18n';
import type { Incident } from '@safety/core/incidents/records';
import type { Tone } from '@safety/core/palette';
import type { Role } from '@safety/core/viewer';
import type { ComponentType } from 'react';
import type { StoreApi } from 'zustand';
import type { Device } from '../device/device';
import type { IconComponent } from '../ui/icon';
import type { Locale } from '../ui/locale';
import type { DeviceStatus } from './device-status';
import type { Route, ScreenName, ScreenProps, TabName } from './routes';
import type { WakeLock } from './wake-lock';

/** What a feature's code outside React works with. */
export interface FeatureContext {
  session: Session;
  device: Device;
  /** Null until it has first been read, shortly after launch. */
  deviceStatus: StoreApi<DeviceStatus | null>;
  wakeLock: WakeLock;
  locale: StoreApi<Locale>;
  /** Translates into the language at the time of the call. */
  t: Translate;
}

export type SignOutContext = SignOutCause & Pick<FeatureContext, 'device' | 't'>;

/** Runs for as long as one `Session` does, with or without a user interface. */
export interface FeatureService {
  stop(): void;
  /** Receives background fixes, oldest first. The outbox is drained after the promise resolves. */
  handleFixes?(fixes: Fix[]): Promise<void>;
  /** Receives each push as it arrives, which may be before the records that it is about have synced. */
  handlePush?(payload: PushPayload): Promise<void>;
}

type StartService = (context: FeatureContext) => FeatureService;

export interface TabDefinition {
  name: TabName;
  title: Message;
  icon: IconComponent;
  component: ComponentType;
  /** Defaults to every role. */
  roles?: readonly Role[];
  /** Rendered at the end of the header. */
  HeaderActions?: ComponentType;
  useBadgeCount?: () => number;
  /** Defaults to `danger`. */
  badgeTone?: Tone;
}

export interface ScreenDefinition<Name extends ScreenName> {
  /** A screen can override `title` and add `headerRight` through `navigation.setOptions`. */
  title: Message;
  component: ComponentType<ScreenProps<Name>>;
}

/** A condition on which alarms depend, listed in Settings. */
export interface ReadinessCheck {
  title: string;
  /** One or two words, such as "Allowed". */
  status: string;
  /** The consequence and its remedy. Undefined if the check passes. */
  problem?: string;
  action?: { label: string; onPress: () => void };
}

/** Everything that one feature adds to the app. */
export interface PhoneFeature {
  tabs?: TabDefinition[];
  screens?: { [Name in ScreenName]?: ScreenDefinition<Name> };
  /** Components that render a `Notice` while its condition holds. They stay mounted on every screen. */
  notices?: ComponentType[];
  settingsSections?: ComponentType[];
  /** Shown on the Safety tab, below the SOS button. */
  safetySections?: ComponentType[];
  /** Shown on "What is shared": whatever the feature collects about the user, and who can read it. */
  privacySections?: ComponentType[];
  /** Shown above the report form: other ways to report. */
  reportAlternatives?: ComponentType[];
  /** Shown on an incident's screen. */
  incidentActions?: ComponentType<{ incident: Incident }>[];
  /** Shown on an emergency's screen above Call: what a responder must read before calling. */
  leadingEmergencySections?: ComponentType<{ emergency: Emergency }>[];
  /** Shown on an emergency's screen below Call: other ways to reach its subject. */
  emergencyActions?: ComponentType<{ emergency: Emergency }>[];
  /** Shown on an emergency's screen, below its position. */
  emergencySections?: ComponentType<{ emergency: Emergency }>[];
  /** Where a notification or alert leads. If no feature returns a route, it leads to the Alerts tab. */
  alertRoutes?: Partial<Record<AlertTarget, (payload: PushPayload, session: Session) => Route | undefined>>;
  alertIcons?: Partial<Record<AlertKind, IconComponent>>;
  /** Names a queued write in "Waiting to send". Returns undefined for another feature's write. */
  describeWrite?: (entry: OutboxEntry, context: FeatureContext) => string | undefined;
  getSignOutWarnings?: (context: FeatureContext) => string[];
  /** Evaluated again whenever records, local values or the device's status change. */
  getReadinessChecks?: (context: FeatureContext) => ReadinessCheck[];
  startService?: StartService | StartService[];
  /** Runs after a sign-out, once every service has stopped. */
  handleSignOut?: (context: SignOutContext) => Promise<void>;
}
