import { followOwner } from '../accounts/personal-records';
import type { FeatureFactory } from '../engine/feature';
import { answerRequest, followEmergency } from './answers';
import { addressFormerMembers, followRenames } from './follow-users';
import { sendIncidentCheckIn, sendRequest } from './send-requests';
import { updateRequest } from './update-request';
import { addVisitor, removeVisitor } from './visitors';

export const createMustersFeature: FeatureFactory = () => ({
  commands: [sendRequest, sendIncidentCheckIn, updateRequest, answerRequest, addVisitor, removeVisitor],
  observers: [followEmergency, followOwner('response'), followRenames, addressFormerMembers],
});
