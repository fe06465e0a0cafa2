import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useOrg, useUser } from '@safety/client/react/record-hooks';
import { administrationEndpoints } from '@safety/core/administration/endpoints';
import { useContext, type ReactNode } from 'react';
import { FeaturesContext } from '../shell/features-context';
import { DownloadButton } from '../ui/download-button';
import { formatCount } from '../ui/format';
import { Page } from '../ui/page';
import { Panel } from '../ui/panel';
import { ChangePasswordDialog } from './change-password-dialog';
import { DevicesPanel } from './devices-panel';
import { ProfileList } from './profile-list';
import { SecondFactorPanel } from './second-factor/second-factor-panel';

export function AccountPage(): ReactNode {
  const user = useUser();
  const org = useOrg();
  const [isChangingPassword, passwordDialog] = useDisclosure();
  const featurePanels = useContext(FeaturesContext).flatMap(({ accountPanels = [] }) => accountPanels);
  return (
    <Page
      title="My account"
      width="narrow"
      actions={<Button onClick={passwordDialog.open}>Change password</Button>}
    >
      <Panel title="Details" description={`An admin of ${org.name} can change these.`} isFlush>
        <ProfileList user={user} />
      </Panel>
      <SecondFactorPanel user={user} />
      {featurePanels.map((FeaturePanel, index) => (
        <FeaturePanel key={index} />
      ))}
      <DevicesPanel userId={user.id} />
      <Panel
        title="My data"
        description={`Your account, positions, timers, alarms, answers and reports, as a JSON file. Positions are kept for ${formatCount(org.positionRetentionDays, 'day')}.`}
        actions={
          <DownloadButton path={administrationEndpoints.exportOwnData.path} filename="my-safety-data.json">
            Download my data
          </DownloadButton>
        }
      />
      {isChangingPassword && <ChangePasswordDialog onClose={passwordDialog.close} />}
    </Page>
  );
}
