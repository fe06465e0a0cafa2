import { useIsOffline } from '@safety/client/react/session-hooks';
import { useEndpoint } from '@safety/client/react/use-endpoint';
import { emergencyEndpoints, type CoverStep } from '@safety/core/emergencies/endpoints';
import { formatNames } from '@safety/core/emergencies/wording';
import { sumBy } from 'es-toolkit';
import Siren from 'lucide-react-native/icons/siren';
import UserCog from 'lucide-react-native/icons/user-cog';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslate } from '../ui/locale';
import { Row, RowGroup } from '../ui/row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { messages } from './messages';

export function AudienceSection(): ReactNode {
  const t = useTranslate();
  const isOffline = useIsOffline();
  const { data: cover, isError } = useEndpoint(emergencyEndpoints.getOwnCover);
  const areNamesUnavailable = !cover && (isOffline || isError);
  return (
    <Section
      title={t(messages.whoSeesWhat)}
      footnote={areNamesUnavailable ? t(messages.namesNeedConnection) : undefined}
    >
      <RowGroup>
        <Row icon={Users} title={t(messages.managers)} subtitle={t(messages.managersSee)}>
          {cover && <NameList steps={cover.timer.filter(({ group }) => group === 'teamManagers')} />}
        </Row>
        <Row icon={Siren} title={t(messages.alertedPeople)} subtitle={t(messages.alertedPeopleSee)}>
          {cover && <NameList steps={cover.sos} />}
        </Row>
        <Row icon={UserCog} title={t(messages.admins)} subtitle={t(messages.adminsSee)} />
      </RowGroup>
    </Section>
  );
}

function NameList({ steps }: { steps: CoverStep[] }): ReactNode {
  const t = useTranslate();
  const names = steps.flatMap(({ people }) => people.map(({ name }) => name));
  const totalCount = sumBy(steps, ({ personCount }) => personCount);
  return (
    <Text variant="smallStrong">
      {totalCount > 0 ? formatNames(names, t, totalCount) : t(messages.nobody)}
    </Text>
  );
}
