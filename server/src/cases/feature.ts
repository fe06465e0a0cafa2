import type { FeatureFactory } from '../engine/feature';
import { caseAlertComposer } from './alerts';
import { catchUpAfterDuress } from './catch-up';
import { caseDataRules } from './data-rules';
import { addHandler, followHandlerAccounts, followHandlers, removeHandler } from './handlers';
import { listHandlerGaps } from './readiness';
import { addCaseAnswer } from './reads/answers';
import { createCaseEndpoints } from './reads/endpoints';
import { registerCasePhotoRoute } from './reads/photo-route';
import { remindOwners } from './reminders';
import { addAction, changeAction, setCompletion } from './writes/actions';
import { addressReport, sendReport } from './writes/confidential-reports';
import { addEntry, addPhoto } from './writes/entries';
import { openCase, updateCase } from './writes/lifecycle';
import { addLink, findLinkedIds, removeLink } from './writes/links';
import { addMember, removeMember } from './writes/members';
import { removePerson, savePerson } from './writes/people';
import { redactEntry } from './writes/redaction';

export const createCasesFeature: FeatureFactory = (engine) => ({
  ...caseDataRules,
  commands: [
    addHandler,
    removeHandler,
    ...[
      sendReport,
      addressReport,
      openCase,
      updateCase,
      addMember,
      removeMember,
      addLink,
      removeLink,
      savePerson,
      removePerson,
      addAction,
      changeAction,
      setCompletion,
      addEntry,
      addPhoto,
      redactEntry,
    ].map((handler) => addCaseAnswer(engine, handler)),
  ],
  endpoints: createCaseEndpoints(engine),
  observers: [followHandlerAccounts, followHandlers, catchUpAfterDuress],
  deadlines: [remindOwners],
  messageComposers: [caseAlertComposer],
  findLinkedIds,
  listReadinessGaps: (viewer) => listHandlerGaps(engine, viewer),
  registerRoutes: (app) => registerCasePhotoRoute(app, engine),
});
