import { useRecords } from '@safety/client/react/record-hooks';
import { boardMessages } from '@safety/core/musters/messages';
import type { TeamRequest } from '@safety/core/musters/records';
import { xor } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { useOpenRoute } from '../shell/navigation';
import { CheckboxRow, RadioRow } from '../ui/choice-rows';
import { Field } from '../ui/field';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { messages } from './messages';
import { usePointDistances } from './use-point-distances';

interface AssemblyPointsFieldProps {
  selectedIds: string[];
  error: string | undefined;
  onChange: (selectedIds: string[]) => void;
}

/** Chooses a new muster's assembly points from those of the organization. */
export function AssemblyPointsField({ selectedIds, error, onChange }: AssemblyPointsFieldProps): ReactNode {
  const t = useTranslate();
  const openRoute = useOpenRoute();
  const points = usePointDistances(useRecords('assemblyPoint'));

  function createPoint(): void {
    const id = createUuid();
    onChange([...selectedIds, id]);
    openRoute({ screen: 'AssemblyPointEditor', params: { id } });
  }

  return (
    <Field label={t(boardMessages.assemblyPoints)} error={error}>
      <RowGroup>
        {points.map(({ point: { id, name }, distanceText }) => (
          <CheckboxRow
            key={id}
            title={name}
            subtitle={distanceText ?? undefined}
            isChecked={selectedIds.includes(id)}
            onChange={() => onChange(xor(selectedIds, [id]))}
          />
        ))}
        <Row title={t(messages.newAssemblyPoint)} icon={Plus} iconColor="accent" onPress={createPoint} />
      </RowGroup>
    </Field>
  );
}

interface PersonPointFieldProps {
  request: TeamRequest;
  selectedId: string | null;
  onChange: (selectedId: string | null) => void;
}

/** Chooses which of a muster's assembly points a person is at. */
export function PersonPointField({ request, selectedId, onChange }: PersonPointFieldProps): ReactNode {
  const t = useTranslate();
  if (request.assemblyPoints.length === 0) return null;
  const options = [...request.assemblyPoints, { id: null, name: t(messages.elsewhere) }];
  return (
    <Field label={t(messages.assemblyPoint)}>
      <RowGroup role="radiogroup" aria-label={t(messages.assemblyPoint)}>
        {options.map(({ id, name }) => (
          <RadioRow
            key={id ?? 'elsewhere'}
            title={name}
            isChecked={id === selectedId}
            onSelect={() => onChange(id)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
