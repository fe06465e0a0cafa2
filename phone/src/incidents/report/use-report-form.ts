import { listInvalidFields, type ReportValues } from '@safety/client/incidents/report-values';
import { useSession } from '@safety/client/react/session-hooks';
import { incidentRefusals } from '@safety/core/incidents/refusals';
import {
  isFutureTime,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_TITLE_LENGTH,
} from '@safety/core/incidents/reports';
import { pick } from 'es-toolkit';
import { useFormik } from 'formik';
import { useTranslate } from '../../ui/locale';
import { reportMessages } from './messages';

export type ReportFormState = ReturnType<typeof useFormik<ReportValues>>;

/** `saveValues` resolves to whether the values were saved. */
export function useReportForm(
  initialValues: ReportValues,
  saveValues: (values: ReportValues) => Promise<boolean>,
): ReportFormState {
  const t = useTranslate();
  const session = useSession();
  return useFormik({
    initialValues,
    onSubmit: saveValues,
    validate(values) {
      const now = session.getServerTime();
      const errors: Partial<Record<keyof ReportValues, string>> = {
        categoryId: t(reportMessages.categoryError),
        severity: t(reportMessages.severityError),
        title: t(reportMessages.titleError, { min: MIN_TITLE_LENGTH, max: MAX_TITLE_LENGTH }),
        notes: t(reportMessages.notesError, { max: MAX_NOTES_LENGTH, count: values.notes.length }),
        point: t(reportMessages.setLocationByHand),
        occurredAt: t(
          isFutureTime(values.occurredAt, now) ? incidentRefusals.futureTime : reportMessages.timeError,
        ),
      };
      return pick(errors, listInvalidFields(values, now));
    },
  });
}
