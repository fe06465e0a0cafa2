import { useRouteIncidents } from '@safety/client/journeys/hooks';
import { useRecords, useUser } from '@safety/client/react/record-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { MAX_NAME_LENGTH, MAX_TRACKERS, MAX_TRAVELLERS } from '@safety/core/journeys/plan';
import { hasPosition } from '@safety/core/journeys/route';
import { useMemo, type ReactNode } from 'react';
import { CoverWarning } from '../../emergencies/cover';
import type { ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/button';
import { useTranslate } from '../../ui/locale';
import { Screen } from '../../ui/screen';
import { SubmitFooter } from '../../ui/submit-footer';
import { TextField } from '../../ui/text-field';
import { useKnownPeople } from '../hooks';
import { messages as journeyMessages } from '../messages';
import { RouteIncidents } from '../route-incidents';
import { RouteMap } from '../route-map';
import { ChoicesField, type ChoicesFieldProps } from './choices-field';
import { messages } from './messages';
import { usePlanForm, type PlanForm } from './use-plan-form';
import { WaypointsField } from './waypoints-field';

export function PlanScreen({ route }: ScreenProps<'PlanJourney'>): ReactNode {
  const t = useTranslate();
  const form = usePlanForm(route.params.source);
  const { values, errors, updateValues } = form;
  const people = useKnownPeople().map(({ userId, name }) => ({ id: userId, name }));
  const points = useMemo(() => values.waypoints.filter(hasPosition), [values.waypoints]);
  const annotations = useMemo(() => ({ routes: [points] }), [points]);
  const incidents = useRouteIncidents(points, useServerTime());

  return (
    <Screen footer={<PlanFooter form={form} />}>
      <CoverWarning kind="timer" />
      <WaypointsField
        value={values.waypoints}
        error={errors.waypoints}
        onChange={(waypoints) => updateValues({ waypoints })}
      />
      {values.waypoints.length > 1 && (
        <>
          <RouteMap label={t(journeyMessages.routeMap)} annotations={annotations} incidents={incidents} />
          <RouteIncidents incidents={incidents} hasPositions={points.length > 0} />
        </>
      )}
      <ChoicesField
        label={t(journeyMessages.travellers)}
        options={people}
        maxCount={MAX_TRAVELLERS}
        value={values.userIds}
        error={errors.userIds}
        onChange={(userIds) => updateValues({ userIds })}
      />
      <TextField
        label={t(messages.visitors)}
        hint={t(messages.visitorsHint)}
        error={errors.visitors}
        multiline
        value={values.visitors}
        onChangeText={(visitors) => updateValues({ visitors })}
      />
      <TextField
        label={t(messages.vehicle)}
        hint={t(messages.vehicleHint)}
        maxLength={MAX_NAME_LENGTH}
        value={values.vehicle}
        onChangeText={(vehicle) => updateValues({ vehicle })}
      />
      <TrackersField value={values.trackerIds} onChange={(trackerIds) => updateValues({ trackerIds })} />
      <TextField
        label={t(messages.name)}
        maxLength={MAX_NAME_LENGTH}
        value={values.title}
        onChangeText={(title) => updateValues({ title })}
      />
    </Screen>
  );
}

/** Renders nothing in an organization without shared trackers. */
function TrackersField(props: Pick<ChoicesFieldProps, 'value' | 'onChange'>): ReactNode {
  const t = useTranslate();
  const trackers = useRecords('tracker').filter(({ userId }) => !userId);
  return (
    trackers.length > 0 && (
      <ChoicesField
        label={t(journeyMessages.trackers)}
        options={trackers}
        maxCount={MAX_TRACKERS}
        {...props}
      />
    )
  );
}

/** Where approval is required, or the user stays behind, the plan is only saved. Its screen can then depart. */
function PlanFooter({ form: { values, errors, isSaving, submitForm } }: { form: PlanForm }): ReactNode {
  const t = useTranslate();
  const { id, teamIds } = useUser();
  const isTraveller = values.userIds.includes(id);
  const needsApproval = useRecords('team').some(
    (team) => team.requiresJourneyApproval && teamIds.includes(team.id),
  );
  const departs = isTraveller && !needsApproval;
  const saveLabel = t(isTraveller && needsApproval ? messages.askApproval : messages.savePlan);
  return (
    <>
      <SubmitFooter
        label={departs ? t(messages.departNow) : saveLabel}
        error={Object.values(errors)[0]}
        isBusy={isSaving}
        onPress={() => submitForm({ departs })}
      />
      {departs && (
        <Button
          label={saveLabel}
          variant="outline"
          isDisabled={isSaving}
          onPress={() => submitForm({ departs: false })}
        />
      )}
    </>
  );
}
