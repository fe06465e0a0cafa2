import { useUser } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import type { Session } from '@safety/client/session';
import type { Translate } from '@safety/core/i18n';
import { journeyCommands } from '@safety/core/journeys/commands';
import {
  formatDefaultTitle,
  isInTimeOrder,
  isWithinMaxDuration,
  journeyInputSchema,
  MAX_JOURNEY_DAYS,
  MAX_TRAVELLERS,
  MAX_VISITORS,
  repeatPlan,
  toJourneyInput,
  type JourneyInput,
  type WaypointInput,
} from '@safety/core/journeys/plan';
import { toTimestamp } from '@safety/core/time';
import { compact, isUndefined, omitBy } from 'es-toolkit';
import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useDiscardGuard, useStackNavigation } from '../../shell/navigation';
import { useSend } from '../../shell/requests';
import { useTranslate } from '../../ui/locale';
import { messages } from './messages';

export interface PlanSource {
  id: string;
  mode: 'edit' | 'repeat' | 'reverse';
}

interface PlanValues extends Pick<JourneyInput, 'title' | 'userIds' | 'waypoints'> {
  vehicle: string;
  /** One name on each line. */
  visitors: string;
  trackerIds: string[];
}

type PlanErrors = Partial<Record<keyof PlanValues, string>>;

export interface PlanForm {
  values: PlanValues;
  /** Empty until the first attempt to save. */
  errors: PlanErrors;
  isSaving: boolean;
  updateValues: (changes: Partial<PlanValues>) => void;
  submitForm: (options: { departs: boolean }) => void;
}

function readSource(session: Session, source: PlanSource | undefined): JourneyInput | undefined {
  const journey = source && session.view.get('journey', source.id);
  if (!journey) return undefined;
  return source.mode === 'edit'
    ? toJourneyInput(journey)
    : repeatPlan(journey, toTimestamp(session.getServerTime()), source.mode === 'reverse');
}

function toValues({
  title,
  userIds,
  waypoints,
  vehicle,
  visitorNames = [],
  trackerIds = [],
}: JourneyInput): PlanValues {
  return {
    // A title that was never typed keeps following the waypoints.
    title: title === formatDefaultTitle(waypoints) ? '' : title,
    userIds,
    waypoints,
    vehicle: vehicle ?? '',
    visitors: visitorNames.join('\n'),
    trackerIds,
  };
}

function toInput({ title, visitors, ...values }: PlanValues): JourneyInput {
  return {
    ...values,
    title: title.trim() || formatDefaultTitle(values.waypoints),
    visitorNames: compact(visitors.split('\n').map((name) => name.trim())),
  };
}

function validateWaypoints(waypoints: WaypointInput[], now: number, t: Translate): string | undefined {
  const firstStop = waypoints[1];
  if (!firstStop) return t(messages.tooFewWaypoints);
  if (!isInTimeOrder(waypoints)) return t(messages.timesOutOfOrder);
  if (!isWithinMaxDuration(waypoints)) return t(messages.tooLong, { days: MAX_JOURNEY_DAYS });
  return Date.parse(firstStop.dueAt) <= now ? t(messages.timePassed, { name: firstStop.name }) : undefined;
}

function validatePlan(values: PlanValues, now: number, t: Translate): PlanErrors {
  const input = toInput(values);
  const isValid = (field: 'userIds' | 'visitorNames'): boolean =>
    journeyInputSchema.shape[field].safeParse(input[field]).success;
  const errors = {
    waypoints: validateWaypoints(values.waypoints, now, t),
    userIds: isValid('userIds') ? undefined : t(messages.travellersInvalid, { max: MAX_TRAVELLERS }),
    visitors: isValid('visitorNames') ? undefined : t(messages.visitorsInvalid, { max: MAX_VISITORS }),
  };
  return omitBy(errors, isUndefined);
}

/** Saving leads to the journey's screen. */
export function usePlanForm(source: PlanSource | undefined): PlanForm {
  const t = useTranslate();
  const send = useSend();
  const session = useSession();
  const navigation = useStackNavigation();
  const { id: userId } = useUser();
  const [id] = useState(() => (source?.mode === 'edit' ? source.id : createUuid()));
  const [initialValues] = useState(() =>
    toValues(readSource(session, source) ?? { title: '', userIds: [userId], waypoints: [] }),
  );
  const departsRef = useRef(false);
  const validate = (values: PlanValues): PlanErrors => validatePlan(values, session.getServerTime(), t);

  const formik = useFormik({
    initialValues,
    validate,
    async onSubmit(values) {
      const params = { id };
      if (!(await send(journeyCommands.planJourney, { params, body: toInput(values) }))) return;
      if (departsRef.current)
        await send(journeyCommands.updateJourney, { params, body: { action: 'depart' } });
      markSaved();
      if (source?.mode === 'edit') navigation.goBack();
      else navigation.replace('Journey', params);
    },
  });
  const markSaved = useDiscardGuard(formik.dirty);

  return {
    values: formik.values,
    errors: formik.submitCount > 0 ? validate(formik.values) : {},
    isSaving: formik.isSubmitting,
    updateValues: (changes) => void formik.setValues((values) => ({ ...values, ...changes }), false),
    submitForm({ departs }) {
      departsRef.current = departs;
      void formik.submitForm();
    },
  };
}
