import { followOwner } from '../accounts/personal-records';
import type { FeatureFactory } from '../engine/feature';
import { answerRequest, createAnswerWithPinHandler } from './answers';
import { musterDataRules } from './data-rules';
import { addressFormerMembers, followRenames } from './follow-users';
import { helpCallObservers } from './help-calls';
import { sendIncidentCheckIn, sendRequest } from './send-requests';
import { createAnswerTextCommand, requestComposer } from './texts';
import { updateRequest } from './update-request';
import { addVisitor, removeVisitor } from './visitors';
import { announceMusters, musterWebhookComposer } from './webhooks';

export const createMustersFeature: FeatureFactory = (engine) => ({
  ...musterDataRules,
  messageComposers: [requestComposer],
  webhookComposers: [musterWebhookComposer],
  textCommands: [createAnswerTextCommand(engine)],
  commands: [
    sendRequest,
    sendIncidentCheckIn,
    updateRequest,
    addVisitor,
    removeVisitor,
    answerRequest,
    createAnswerWithPinHandler(engine),
  ],
  observers: [
    ...helpCallObservers,
    followOwner('response'),
    followRenames,
    addressFormerMembers,
    announceMusters,
  ],
});
