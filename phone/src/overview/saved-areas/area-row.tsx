import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import type { SavedMapArea } from '../../device/device';
import { useDevice } from '../../shell/hooks';
import { useReportSaveFailure } from '../../shell/requests';
import { IconButton } from '../../ui/button';
import { requestConfirmation } from '../../ui/confirmation';
import { useFormatter, useTranslate } from '../../ui/locale';
import { commonMessages } from '../../ui/messages';
import { Row } from '../../ui/row';
import { messages } from './messages';

/** Rounded up to a tenth, so that a small area does not read as empty. */
const toMegabytes = (sizeBytes: number): number => Math.ceil(sizeBytes / 100_000) / 10;

export function AreaRow({ id, name, sizeBytes, progress }: SavedMapArea): ReactNode {
  const t = useTranslate();
  const { formatNumber } = useFormatter();
  const { offlineMaps } = useDevice();
  const reportSaveFailure = useReportSaveFailure();
  const title = name ?? t(messages.surroundings);
  const deleteLabel = t(messages.deleteArea, { name: title });
  const isComplete = progress === 1;

  async function deleteArea(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: deleteLabel,
      message: t(messages.deleteHint),
      confirmLabel: t(commonMessages.delete),
    });
    if (isConfirmed) await offlineMaps.deleteArea(id);
  }

  return (
    <Row
      icon={isComplete ? CircleCheck : Download}
      iconColor={isComplete ? 'safe' : 'caution'}
      title={title}
      subtitle={t(isComplete ? messages.saved : messages.saving, {
        megabytes: formatNumber(toMegabytes(sizeBytes)),
        progress: formatNumber(Math.floor(progress * 100)),
      })}
      trailing={
        name !== null && (
          <IconButton
            icon={Trash2}
            label={deleteLabel}
            onPress={() => void deleteArea().catch(reportSaveFailure)}
          />
        )
      }
    />
  );
}
