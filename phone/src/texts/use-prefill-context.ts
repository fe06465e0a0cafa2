import { useUser } from '@safety/client/react/record-hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import type { PrefillContext } from '@safety/core/texts/prefilled-texts';
import { useFormatter, useTranslate } from '../ui/locale';

export function usePrefillContext(): PrefillContext {
  return {
    t: useTranslate(),
    formatAge: useFormatter().formatAge,
    name: useUser().displayName,
    now: useServerTime(),
    signer: useSession().getTextSigner(),
  };
}
