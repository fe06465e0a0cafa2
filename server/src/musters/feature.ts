import { followOwner } from '../accounts/personal-records';
import type { FeatureFactory } from '../engine/feature';
import { answerRequest, createAnswerWithPinHandler } from './answers';
import { addressFormerMembers, followRenames } from './follow-users';
import { followHelpEmergency } from './help-calls';
import { sendIncidentCheckIn, sendRequest } from './send-requests';
import { updateRequest } from './update-request';
import { addVisitor, removeVisitor } from './visitors';

export const createMustersFeature: FeatureFactory = (engine) => ({
  commands: [
    sendRequest,
    sendIncidentCheckIn,
    updateRequest,
    addVisitor,
    removeVisitor,
    answerRequest,
    createAnswerWithPinHandler(engine),
  ],
  observers: [followHelpEmergency, followOwner('response'), followRenames, addressFormerMembers],
});
