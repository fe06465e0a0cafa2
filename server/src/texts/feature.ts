import { HOUR_MS } from '@safety/core/time';
import type { FeatureFactory } from '../engine/feature';
import { textDataRules } from './data-rules';
import { createForwardComposer, followEmergencies, loadEmergencyLines } from './emergency-texts';
import { registerInboundRoute } from './inbound-route';
import { createListTextsEndpoint } from './list-texts';
import { createOutgoingComposer, sendText } from './outgoing';
import { readThread, readThroughAlert } from './read-threads';
import { createReplyComposer } from './replies';
import { createAcknowledgeTextCommand } from './responders';
import { purgeExpiredTexts } from './retention';
import { markLostThreads, threadDeadlines } from './threads';

export const createTextsFeature: FeatureFactory = (engine) => ({
  ...textDataRules,
  commands: [sendText, readThread],
  endpoints: [createListTextsEndpoint(engine)],
  textCommands: [createAcknowledgeTextCommand(engine)],
  messageComposers: [createForwardComposer(engine)],
  directTextComposers: [createOutgoingComposer(engine), createReplyComposer(engine)],
  loadEmergencyLines,
  observers: [followEmergencies, markLostThreads, readThroughAlert],
  deadlines: [threadDeadlines],
  loops: [{ name: 'text purge', intervalMs: HOUR_MS, runPass: () => purgeExpiredTexts(engine) }],
  registerRoutes: (app) => registerInboundRoute(app, engine),
});
