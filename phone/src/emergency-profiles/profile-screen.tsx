import { isUnreadableProfile, useOwnProfile } from '@safety/client/emergency-profiles/hooks';
import type { ProfileContent } from '@safety/core/emergency-profiles/profile';
import { useState, type ReactNode } from 'react';
import { QueryState } from '../shell/query-state';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { Screen } from '../ui/screen';
import { messages } from './messages';
import { ProfileForm } from './profile-form';

export function ProfileScreen(): ReactNode {
  const t = useTranslate();
  const query = useOwnProfile();
  // Fixed once, so that a refetch after reconnecting disturbs no typing.
  const [initial, setInitial] = useState<ProfileContent | null>();
  if (initial === undefined && query.data) setInitial(query.data);

  if (initial !== undefined) return <ProfileForm initial={initial} />;
  return (
    <Screen>
      <QueryState query={query} hint={t(messages.notStored)} />
      {isUnreadableProfile(query.error) && (
        <Button label={t(messages.startAgain)} variant="outline" onPress={() => setInitial(null)} />
      )}
    </Screen>
  );
}
