import { impactLabels } from '@safety/core/incidents/messages';
import { IMPACTS, type IncidentContent } from '@safety/core/incidents/records';
import { MAX_INJURED_COUNT } from '@safety/core/incidents/reports';
import type { ReactNode } from 'react';
import { extractDigits } from '../../ui/digits';
import { Field } from '../../ui/field';
import { useTranslate } from '../../ui/locale';
import { SegmentedControl } from '../../ui/segmented-control';
import { TextField } from '../../ui/text-field';
import { messages } from '../messages';
import { reportMessages } from './messages';

type ImpactValues = Pick<IncidentContent, 'impact' | 'injuredCount'>;

interface ImpactFieldProps {
  values: ImpactValues;
  onChange: (values: ImpactValues) => void;
}

export function ImpactField({ values: { impact, injuredCount }, onChange }: ImpactFieldProps): ReactNode {
  const t = useTranslate();
  return (
    <>
      <Field label={t(messages.impact)} hint={t(reportMessages.impactHint)}>
        <SegmentedControl
          label={t(messages.impact)}
          options={IMPACTS.map((value) => ({ value, label: t(impactLabels[value]) }))}
          value={impact ?? undefined}
          onChange={(value) =>
            onChange({ impact: value, injuredCount: value === 'affected' ? injuredCount : 0 })
          }
        />
      </Field>
      {impact === 'affected' && (
        <TextField
          label={t(messages.injuredCount)}
          value={injuredCount > 0 ? String(injuredCount) : ''}
          placeholder="0"
          keyboardType="number-pad"
          maxLength={String(MAX_INJURED_COUNT).length}
          onChangeText={(text) => onChange({ impact, injuredCount: Number(extractDigits(text)) })}
        />
      )}
    </>
  );
}
