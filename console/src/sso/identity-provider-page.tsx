import { useEndpoint } from '@safety/client/react/use-endpoint';
import { scimEndpoints } from '@safety/core/scim/endpoints';
import { ssoEndpoints } from '@safety/core/sso/endpoints';
import type { ReactNode } from 'react';
import { Page } from '../ui/page';
import { QueryResult } from '../ui/states';
import { DirectoryPanel } from './directory-panel';
import { SsoPanel } from './sso-panel';

export function IdentityProviderPage(): ReactNode {
  const ssoStatus = useEndpoint(ssoEndpoints.getSettings);
  const directoryStatus = useEndpoint(scimEndpoints.getToken);
  return (
    <Page
      title="Identity provider"
      description="Connect Microsoft Entra, Okta, Google or another provider. If it goes down, nobody is signed out and alarms go on."
    >
      <QueryResult query={ssoStatus}>{(status) => <SsoPanel {...status} />}</QueryResult>
      <QueryResult query={directoryStatus}>{(status) => <DirectoryPanel {...status} />}</QueryResult>
    </Page>
  );
}
