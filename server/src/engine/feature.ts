import type { FastifyInstance } from 'fastify';
import type { EndpointHandler } from '../http/endpoints';
import type { Channel } from './deliveries/channel';
import type { Engine } from './engine';
import type { LoopDefinition } from './loop';
import type { CommandHandler, DeadlineHandler, Observer, Preload } from './writes/handlers';

/** Everything that a feature plugs into the engine. */
export interface Feature {
  commands?: CommandHandler[];
  endpoints?: EndpointHandler[];
  observers?: Observer[];
  /** Loads what the observers always read, in the round trip that loads a batch's target records. */
  preload?: Preload;
  deadlines?: DeadlineHandler[];
  channels?: Channel[];
  loops?: LoopDefinition[];
  /** For routes that are not JSON in and out: files, tiles, streams. */
  registerRoutes?: (app: FastifyInstance) => Promise<void> | void;
  /** Releases the feature's resources at shutdown, while the database is still open. */
  close?: () => Promise<void> | void;
}

export type FeatureFactory = (engine: Engine) => Feature;
