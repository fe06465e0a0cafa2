import { defaultAlertComposer } from '../alerts/alert-composer';
import type { MessageComposer } from '../channels/message-composer';

/** Readiness names the recipient of a lost message, which just after a rejection would name a hidden reporter. */
export const rejectionComposer: MessageComposer = {
  kinds: ['report_rejected'],
  async compose(context, alertIds) {
    const message = await defaultAlertComposer.compose(context, alertIds);
    return message && { ...message, isDiscreet: true };
  },
};
