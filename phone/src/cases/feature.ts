import { caseCommands } from '@safety/core/cases/commands';
import { caseKindNames } from '@safety/core/cases/messages';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { hideWhileLocked } from '../app-lock/while-unlocked';
import type { PhoneFeature } from '../shell/feature';
import { ConfidentialFormScreen } from './confidential/form-screen';
import { OwnReportScreen } from './confidential/own-report-screen';
import { ConfidentialReportRow } from './confidential/report-row';
import { CaseScreen } from './detail/case-screen';
import { FollowUpScreen } from './follow-up-screen';
import { FollowUpSection } from './follow-up-section';
import { EmergencyCases, IncidentCases } from './linked-cases';
import { messages } from './messages';

declare module '../shell/routes' {
  interface ScreenParams {
    ConfidentialReport: undefined;
    OwnConfidentialReport: { reportId: string };
    FollowUp: undefined;
    Case: { caseId: string };
  }
}

export const casesFeature: PhoneFeature = {
  screens: {
    ConfidentialReport: { title: caseKindNames.confidential, component: ConfidentialFormScreen },
    OwnConfidentialReport: { title: caseKindNames.confidential, component: OwnReportScreen },
    FollowUp: { title: messages.followUp, component: FollowUpScreen },
    Case: { title: messages.case, component: CaseScreen },
  },
  reportAlternatives: [ConfidentialReportRow],
  safetySections: [hideWhileLocked(FollowUpSection)],
  incidentActions: [IncidentCases],
  emergencySections: [EmergencyCases],
  alertRoutes: {
    case: ({ refId }) => ({ screen: 'Case', params: { caseId: refId } }),
    ownReport: ({ refId }) => ({ screen: 'OwnConfidentialReport', params: { reportId: refId } }),
    ownActions: () => ({ screen: 'FollowUp' }),
  },
  alertIcons: {
    confidential_report: FolderLock,
    case_update: FolderLock,
    case_reply: MessageSquare,
    case_action: ListChecks,
  },
  describeWrite({ command, recordType }, { t }) {
    if (command === caseCommands.sendReport.name) return t(caseKindNames.confidential);
    return recordType === 'caseSignal' ? t(messages.caseWrite) : undefined;
  },
};
