import type { FastifyInstance } from 'fastify';
import type { EndpointHandler } from '../http/endpoints';
import type { Channel } from './deliveries/channel-worker';
import type { Engine } from './engine';
import type { LoopDefinition } from './loop';
import type { CommandHandler, DeadlineHandler, Observer } from './writes/handlers';

/** Everything that a feature plugs into the engine. */
export interface Feature {
  commands?: CommandHandler[];
  endpoints?: EndpointHandler[];
  observers?: Observer[];
  deadlines?: DeadlineHandler[];
  channels?: Channel[];
  loops?: LoopDefinition[];
  /** For routes that are not JSON in and out: files, tiles, streams. */
  registerRoutes?: (app: FastifyInstance) => Promise<void> | void;
  /** Releases the feature's resources at shutdown, while the database is still open. */
  close?: () => Promise<void> | void;
}

export type FeatureFactory = (engine: Engine) => Feature;
