import { watchPhotoFiles } from '@safety/client/incidents/photo-storage';
import { watchQueuedReports } from '@safety/client/incidents/queued-reports';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import List from 'lucide-react-native/icons/list';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { PhoneFeature } from '../shell/feature';
import { showToast } from '../ui/toast';
import { describeIncidentWrite } from './describe-write';
import { DetailScreen } from './detail/detail-screen';
import { FeedScreen } from './feed/feed-screen';
import { FiltersScreen } from './feed/filters-screen';
import { MyReportsScreen } from './feed/my-reports-screen';
import { messages } from './messages';
import { ReportScreen } from './report/report-screen';
import { CorrectionScreen } from './review/correction-screen';
import { ReviewQueueScreen } from './review/review-queue-screen';
import { StorageFullNotice } from './storage-full-notice';

declare module '../shell/routes' {
  interface ScreenParams {
    IncidentDetail: { incidentId: string };
    IncidentFilters: undefined;
    /** Without params it resumes the latest draft. An unknown `draftId` starts a new one. */
    ReportIncident: { draftId: string } | undefined;
    MyReports: undefined;
    ReviewQueue: undefined;
    CorrectIncident: { incidentId: string };
  }
}

export const incidentsFeature: PhoneFeature = {
  tabs: [{ name: 'Feed', title: messages.feed, icon: List, component: FeedScreen }],
  screens: {
    IncidentDetail: { title: messages.incident, component: DetailScreen },
    IncidentFilters: { title: messages.filters, component: FiltersScreen },
    ReportIncident: { title: messages.reportIncident, component: ReportScreen },
    MyReports: { title: messages.myReports, component: MyReportsScreen },
    ReviewQueue: { title: messages.reviewQueue, component: ReviewQueueScreen },
    CorrectIncident: { title: messages.correctDetails, component: CorrectionScreen },
  },
  notices: [StorageFullNotice],
  alertRoutes: { incident: ({ refId }) => ({ screen: 'IncidentDetail', params: { incidentId: refId } }) },
  alertIcons: { report_review: ClipboardCheck, report_rejected: ClipboardX, incident_retracted: Undo2 },
  describeWrite: describeIncidentWrite,
  startService({ session, device, t }) {
    const stopWatchingFiles = watchPhotoFiles(session, device.files);
    const stopWatchingReports = watchQueuedReports(session, () =>
      showToast(t(messages.returnedToDrafts), 'danger'),
    );
    return {
      stop() {
        stopWatchingFiles();
        stopWatchingReports();
      },
    };
  },
};
