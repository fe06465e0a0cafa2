import type { Team, User } from '@safety/core/accounts/records';
import type { ReadinessGap } from '@safety/core/emergencies/endpoints';
import type { Viewer } from '@safety/core/viewer';
import type { FastifyInstance } from 'fastify';
import type { VisibilityRules } from '../database/visibility';
import type { Channel } from './deliveries/channel';
import type { EndpointHandler } from './endpoint-handler';
import type { Engine } from './engine';
import type { LoopDefinition } from './loop';
import type { PersonalDataRules } from './personal-data';
import type { CommandHandler, DeadlineHandler, Observer, Preload } from './writes/handlers';
import type { ReadTransaction, Transaction } from './writes/transaction';

export interface DeletionRules<Target> {
  /** Throws a `Problem` to refuse. Every feature's check runs before any `apply`. */
  assertAllowed?(tx: ReadTransaction, target: Target): Promise<void>;
  apply?(tx: Transaction, target: Target): Promise<void>;
}

/** These are required, so that a feature which stores something cannot forget one. Null means "nothing to do". */
export interface DataRules {
  visibility: VisibilityRules | null;
  personalData: PersonalDataRules | null;
  userRemoval: DeletionRules<User> | null;
  teamDeletion: DeletionRules<Team> | null;
}

/** For a feature that stores nothing about a person or a team. */
export const NO_DATA_RULES: DataRules = {
  visibility: null,
  personalData: null,
  userRemoval: null,
  teamDeletion: null,
};

/** Everything that a feature plugs in. Channels and imports add fields by augmenting this interface. */
export interface Feature extends DataRules {
  commands?: CommandHandler[];
  endpoints?: EndpointHandler[];
  observers?: Observer[];
  /** Loads what the observers always read, in the round trip that loads a batch's target records. */
  preload?: Preload;
  deadlines?: DeadlineHandler[];
  channels?: Channel[];
  loops?: LoopDefinition[];
  /** What an admin must fix. Readiness lists these after the gaps in the ladders. */
  listReadinessGaps?: (viewer: Viewer) => Promise<ReadinessGap[]>;
  /** For routes that are not JSON in and out: files, tiles, streams. */
  registerRoutes?: (app: FastifyInstance) => Promise<void> | void;
  /** Releases the feature's resources at shutdown, while the database is still open. */
  close?: () => Promise<void> | void;
}

export type FeatureFactory = (engine: Engine) => Feature;
