import { followOwner } from '../accounts/personal-records';
import type { FeatureFactory } from '../engine/feature';
import { answerRequest, createAnswerWithPinHandler } from './answers';
import { followAssemblyPoints } from './assembly-points';
import { musterDataRules } from './data-rules';
import { addressFormerMembers, followRenames } from './follow-users';
import { helpCallObservers } from './help-calls';
import { findIncidentIdsWithCheckIn, sendIncidentCheckIn, sendRequest } from './send-requests';
import { recordTeamDepartures } from './team-members';
import { createAnswerTextCommand, requestComposer } from './texts';
import { undoMark } from './undo-mark';
import { updateRequest } from './update-request';
import { addVisitor, removeVisitor } from './visitors';
import { announceMusters, musterWebhookComposer } from './webhooks';

export const createMustersFeature: FeatureFactory = (engine) => ({
  ...musterDataRules,
  messageComposers: [requestComposer],
  webhookComposers: [musterWebhookComposer],
  textCommands: [createAnswerTextCommand(engine)],
  findLinkedIds: findIncidentIdsWithCheckIn,
  commands: [
    sendRequest,
    sendIncidentCheckIn,
    updateRequest,
    addVisitor,
    removeVisitor,
    answerRequest,
    createAnswerWithPinHandler(engine),
    undoMark,
  ],
  observers: [
    ...helpCallObservers,
    followOwner('response'),
    followRenames,
    addressFormerMembers,
    recordTeamDepartures,
    followAssemblyPoints,
    announceMusters,
  ],
});
