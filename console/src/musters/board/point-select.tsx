import { NativeSelect, type NativeSelectProps } from '@mantine/core';
import { requestMessages } from '@safety/core/musters/messages';
import type { TeamRequest } from '@safety/core/musters/records';
import type { ReactNode } from 'react';
import { t } from '../../ui/format';
import { listOptions } from '../../ui/picker-props';

/** Its value is an assembly point's id or an empty string. It renders nothing for a request without points. */
export function PointSelect({
  request,
  ...selectProps
}: { request: TeamRequest } & NativeSelectProps): ReactNode {
  if (request.assemblyPoints.length === 0) return null;
  const options = [
    { value: '', label: t(requestMessages.elsewhere) },
    ...listOptions(request.assemblyPoints, ({ name }) => name),
  ];
  return <NativeSelect label="Assembly point" data={options} {...selectProps} />;
}
