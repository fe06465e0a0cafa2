import { Button, Text } from '@mantine/core';
import { isUnreadableProfile, useOwnProfile } from '@safety/client/emergency-profiles/hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { profileEndpoints } from '@safety/core/emergency-profiles/endpoints';
import { profileMessages as messages } from '@safety/core/emergency-profiles/messages';
import type { ProfileContent } from '@safety/core/emergency-profiles/profile';
import { useState, type ReactNode } from 'react';
import { ChecklistRow } from '../ui/checklist';
import { formatDateTime, t } from '../ui/format';
import { Panel } from '../ui/panel';
import { ShortList } from '../ui/short-list';
import { QueryResult } from '../ui/states';
import { ProfileDialog } from './profile-dialog';
import { ProfileFacts } from './profile-facts';

function ReadsPanel(): ReactNode {
  const query = useEndpoint(profileEndpoints.listOwnProfileReads);
  return (
    <Panel
      title={t(messages.reads)}
      description={query.data?.items.length === 0 && t(messages.noReads)}
      isFlush
    >
      <QueryResult query={query}>
        {({ items }) => (
          <ShortList
            items={items}
            renderItem={(read) => (
              <ChecklistRow key={items.indexOf(read)} label={read.readerName}>
                {t(messages.readTimes, { count: read.readCount, time: formatDateTime(read.lastReadAt) })}
              </ChecklistRow>
            )}
          />
        )}
      </QueryResult>
    </Panel>
  );
}

export function OwnProfilePanel(): ReactNode {
  const query = useOwnProfile();
  // Undefined while the dialog is closed.
  const [initial, setInitial] = useState<ProfileContent | null>();
  const isUnreadable = isUnreadableProfile(query.error);
  const editButton = (query.data ?? isUnreadable) && (
    <Button variant="default" onClick={() => setInitial(query.data ?? null)}>
      {isUnreadable ? t(messages.startAgain) : 'Edit profile'}
    </Button>
  );
  return (
    <>
      <Panel title={t(messages.profile)} description={t(messages.audience)} actions={editButton} isFlush>
        <QueryResult query={query}>
          {(profile) =>
            profile.updatedAt ? (
              <ProfileFacts profile={profile} />
            ) : (
              <Text c="dimmed" px="md" py="sm">
                Not filled in.
              </Text>
            )
          }
        </QueryResult>
      </Panel>
      <ReadsPanel />
      {initial !== undefined && <ProfileDialog initial={initial} onClose={() => setInitial(undefined)} />}
    </>
  );
}
