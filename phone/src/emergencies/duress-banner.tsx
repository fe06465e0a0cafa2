import { emergencyAlertMessages } from '@safety/core/emergencies/alert-messages';
import { KIND_NAMES } from '@safety/core/emergencies/messages';
import type { ReactNode } from 'react';
import { Banner } from '../ui/banner';
import { useTranslate } from '../ui/locale';
import { KIND_ICONS } from './kind-annunciator';

export function DuressBanner(): ReactNode {
  const t = useTranslate();
  return (
    <Banner
      tone="alarm"
      icon={KIND_ICONS.duress}
      title={t(KIND_NAMES.duress)}
      message={t(emergencyAlertMessages.duressText)}
    />
  );
}
