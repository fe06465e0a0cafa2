import { statusLabels } from '@safety/core/incidents/messages';
import type { IncidentStatus } from '@safety/core/incidents/records';
import type { Tone } from '@safety/core/palette';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Annunciator } from '../ui/annunciator';
import type { IconComponent } from '../ui/icon';
import { useTranslate } from '../ui/locale';

const APPEARANCES: Record<IncidentStatus, { tone: Tone; icon: IconComponent }> = {
  pending_upload: { tone: 'caution', icon: CloudUpload },
  submitted: { tone: 'accent', icon: Hourglass },
  verified: { tone: 'safe', icon: Check },
  rejected: { tone: 'neutral', icon: X },
  retracted: { tone: 'neutral', icon: Undo2 },
};

export function StatusAnnunciator({ status }: { status: IncidentStatus }): ReactNode {
  const t = useTranslate();
  return <Annunciator label={t(statusLabels[status])} {...APPEARANCES[status]} />;
}
