import { buildCorrection, toReportValues } from '@safety/client/incidents/report-values';
import { incidentCommands } from '@safety/core/incidents/commands';
import type { Incident } from '@safety/core/incidents/records';
import { useState, type ReactNode } from 'react';
import { useDiscardGuard, useStackNavigation } from '../../shell/navigation';
import { useSend } from '../../shell/requests';
import type { ScreenProps } from '../../shell/routes';
import { useTranslate } from '../../ui/locale';
import { commonMessages } from '../../ui/messages';
import { IncidentLoader } from '../incident-loader';
import { ReportForm } from '../report/report-form';
import { useReportForm } from '../report/use-report-form';
import { CountryField } from './country-field';

export function CorrectionScreen({ route }: ScreenProps<'CorrectIncident'>): ReactNode {
  return (
    <IncidentLoader incidentId={route.params.incidentId}>
      {(incident) => <CorrectionEditor incident={incident} />}
    </IncidentLoader>
  );
}

function CorrectionEditor({ incident }: { incident: Incident }): ReactNode {
  const t = useTranslate();
  const send = useSend();
  const navigation = useStackNavigation();
  // Fixed at opening, so that a field that someone else changes meanwhile does not count as edited here.
  const [original] = useState(incident);
  const [countryCode, setCountryCode] = useState(original.countryCode);
  const form = useReportForm(toReportValues(original), (values) =>
    send(incidentCommands.correctIncident, {
      params: { id: original.id },
      body: buildCorrection(original, values, countryCode),
    }),
  );
  const markSaved = useDiscardGuard(form.dirty || countryCode !== original.countryCode);

  function closeEditor(): void {
    markSaved();
    navigation.goBack();
  }

  return (
    <ReportForm form={form} submitLabel={t(commonMessages.save)} onSaved={closeEditor}>
      <CountryField value={countryCode} onChange={setCountryCode} />
    </ReportForm>
  );
}
