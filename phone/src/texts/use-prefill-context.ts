import { useUser } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import { getTranslator } from '@safety/core/i18n';
import type { PrefillContext } from '@safety/core/texts/prefilled-texts';
import { useFormatter, useLanguage } from '../ui/locale';

export function usePrefillContext(): PrefillContext {
  return {
    // The screen's translator adds direction marks, which would halve what fits in one SMS.
    t: getTranslator(useLanguage()),
    formatAge: useFormatter().formatAge,
    name: useUser().displayName,
    now: useServerTime(),
    signer: useSession().getTextSigner(),
  };
}
