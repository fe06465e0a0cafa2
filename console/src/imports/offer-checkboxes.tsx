import { Checkbox } from '@mantine/core';
import { IMPORT_OFFERS, type ImportOffer, type ImportOptions } from '@safety/core/imports/report';
import type { ReactNode } from 'react';

const OFFER_LABELS: Record<ImportOffer, string> = {
  overwrite: 'Overwrite what is stored with what this file says',
  assignManagers: 'Make each manager a manager of their teams',
};

interface OfferCheckboxesProps {
  offers: ImportOffer[];
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

/** A ticked option stays on screen, so that it can be unticked. */
export function OfferCheckboxes({ offers, options, onChange }: OfferCheckboxesProps): ReactNode {
  return IMPORT_OFFERS.filter((offer) => offers.includes(offer) || options[offer]).map((offer) => (
    <Checkbox
      key={offer}
      label={OFFER_LABELS[offer]}
      checked={options[offer] ?? false}
      onChange={({ target }) => onChange({ ...options, [offer]: target.checked })}
    />
  ));
}
