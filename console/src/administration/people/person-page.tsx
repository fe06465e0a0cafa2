import { Button } from '@mantine/core';
import { useRecord, useUser } from '@safety/client/react/record-hooks';
import { useHasSynced } from '@safety/client/react/session-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { administrationEndpoints } from '@safety/core/administration/endpoints';
import { Eraser, KeyRound, UserX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { DevicesPanel } from '../../accounts/devices-panel';
import { ProfileList } from '../../accounts/profile-list';
import { SecondFactorPanel } from '../../accounts/second-factor/second-factor-panel';
import { LostPhonePanel } from '../../lost-phones/lost-phone-controls';
import { Annunciator } from '../../ui/annunciator';
import { Page } from '../../ui/page';
import { Panel } from '../../ui/panel';
import { EmptyState, LoadingState } from '../../ui/states';
import { useEditor } from '../../ui/use-editor';
import { PersonCover } from '../readiness/person-cover';
import { AccessPanel } from './access-panel';
import { DuressNotice } from './duress-notice';
import { PasswordLinkDialog, usePasswordLink } from './password-link-dialog';
import { PersonDialog } from './person-dialog';
import { getPersonStatus, PERSON_STATUSES } from './person-status';

const PARENT_PAGE = { label: 'People', path: '/people' };

export function PersonPage(): ReactNode {
  const { userId = '' } = useParams();
  const syncedUser = useRecord('user', userId);
  const hasSynced = useHasSynced('people');
  // A first sync can bring thousands of other people before this one.
  const isAwaitingSync = !syncedUser && !hasSynced;
  const userQuery = useEndpoint(
    administrationEndpoints.getUser,
    { params: { id: userId } },
    { enabled: isAwaitingSync },
  );
  const user = isAwaitingSync ? userQuery.data : syncedUser;
  const ownId = useUser().id;
  const editor = useEditor();
  const passwordLink = usePasswordLink();

  if (!user || user.departure === 'erased') {
    const absence = user
      ? { icon: Eraser, title: 'This person’s data has been erased' }
      : { icon: UserX, title: 'There is no such person in your organization' };
    return (
      <Page title="Person" parent={PARENT_PAGE} width="narrow">
        <Panel>{hasSynced ? <EmptyState {...absence} /> : <LoadingState />}</Panel>
      </Page>
    );
  }

  const actions = !user.departure && (
    <>
      {user.active && user.email && user.id !== ownId && (
        <Button
          variant="default"
          leftSection={<KeyRound size={18} aria-hidden />}
          loading={passwordLink.isPending}
          onClick={() => passwordLink.mutate(user)}
        >
          Create password link
        </Button>
      )}
      <Button disabled={isAwaitingSync} onClick={() => editor.openExisting(user.id)}>
        Edit
      </Button>
    </>
  );

  return (
    <Page
      title={user.displayName}
      status={<Annunciator {...PERSON_STATUSES[getPersonStatus(user)]} />}
      parent={PARENT_PAGE}
      actions={actions}
      width="narrow"
    >
      <DuressNotice userId={user.id} />
      <Panel title="Details" isFlush>
        <ProfileList user={user} />
      </Panel>
      {user.active && (
        <>
          <Panel title="Who would be woken" description="Each step follows if nobody has acknowledged.">
            <PersonCover userId={user.id} />
          </Panel>
          {user.email && <SecondFactorPanel user={user} />}
          {user.email && <DevicesPanel userId={user.id} />}
        </>
      )}
      {!user.departure && (
        <LostPhonePanel userId={user.id} name={user.displayName} isLost={user.phoneLostAt !== null} />
      )}
      <AccessPanel user={user} />
      {editor.props && <PersonDialog {...editor.props} />}
      <PasswordLinkDialog request={passwordLink} />
    </Page>
  );
}
