import { followOwner } from '../accounts/personal-records';
import type { FeatureFactory } from '../engine/feature';
import { answerRequest, createAnswerWithPinHandler } from './answers';
import { followAssemblyPoints } from './assembly-points';
import { musterDataRules } from './data-rules';
import { fanOutDeadlines } from './fan-out';
import { addressFormerMembers, followRenames } from './follow-users';
import { helpCallObservers } from './help-calls';
import { createIncidentCheckInHandler, findIncidentIdsWithCheckIn } from './incident-check-ins';
import { addNewTeamsToNotices, briefNewMembers, expireNotices } from './notices';
import { requestComposer, textRequests } from './notifications';
import { createPreviewEndpoint } from './preview';
import { createSendHandler } from './send-requests';
import { recordTeamDepartures } from './team-members';
import { deleteTemplate, saveTemplate } from './templates';
import { createAnswerTextCommand } from './texted-answers';
import { undoMark } from './undo-mark';
import { createUpdateHandler } from './update-request';
import { addVisitor, removeVisitor } from './visitors';
import { announceMusters, musterWebhookComposer } from './webhooks';

export const createMustersFeature: FeatureFactory = (engine) => ({
  ...musterDataRules,
  messageComposers: [requestComposer],
  webhookComposers: [musterWebhookComposer],
  textCommands: [createAnswerTextCommand(engine)],
  findLinkedIds: findIncidentIdsWithCheckIn,
  commands: [
    createSendHandler(engine),
    createIncidentCheckInHandler(engine),
    createUpdateHandler(engine),
    addVisitor,
    removeVisitor,
    answerRequest,
    createAnswerWithPinHandler(engine),
    undoMark,
    saveTemplate,
    deleteTemplate,
  ],
  endpoints: [createPreviewEndpoint(engine)],
  deadlines: [fanOutDeadlines, expireNotices],
  observers: [
    ...helpCallObservers,
    followOwner('response'),
    followRenames,
    addressFormerMembers,
    recordTeamDepartures,
    followAssemblyPoints,
    announceMusters,
    addNewTeamsToNotices,
    briefNewMembers,
    textRequests,
  ],
});
