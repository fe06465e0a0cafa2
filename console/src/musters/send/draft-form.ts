import { parseCoordinates } from '@safety/core/geography/coordinates';
import type { RequestDraft } from '@safety/core/musters/draft';
import { areaSchema } from '@safety/core/musters/records';
import { toTimestamp } from '@safety/core/time';
import type { UseFormReturnType } from '@mantine/form';

/** A draft as its inputs hold it. */
export type DraftValues = Omit<RequestDraft, 'center' | 'expiresAt' | 'radiusKm'> & {
  /** The coordinates of its center. It has the name under which errors about the area arrive. */
  area: string;
  radiusKm: number | string;
  /** The value of a `datetime-local` input. */
  expiresAt: string;
};

export interface DraftFieldProps {
  fields: UseFormReturnType<DraftValues>;
  draft: RequestDraft;
}

export function toDraft({ area, radiusKm, expiresAt, ...values }: DraftValues): RequestDraft {
  const expiryTime = Date.parse(expiresAt);
  const hasValidRadius = areaSchema.shape.radiusKm.safeParse(radiusKm).success;
  return {
    ...values,
    center: hasValidRadius ? parseCoordinates(area) : null,
    radiusKm: Number(radiusKm),
    expiresAt: Number.isNaN(expiryTime) ? null : toTimestamp(expiryTime),
  };
}
