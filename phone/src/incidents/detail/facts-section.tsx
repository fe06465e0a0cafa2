import { useServerTime } from '@safety/client/react/use-server-time';
import { impactLabels } from '@safety/core/incidents/messages';
import type { Incident } from '@safety/core/incidents/records';
import { MINUTE_MS } from '@safety/core/time';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useDevice } from '../../shell/hooks';
import { FactRow } from '../../ui/fact-row';
import { useFormatter, useTranslate } from '../../ui/locale';
import { Row, RowGroup } from '../../ui/row';
import { Section } from '../../ui/section';
import { showToast } from '../../ui/toast';
import { messages } from '../messages';
import { PartyTags } from '../party-tags';
import { useCategoryText } from '../use-categories';
import { detailMessages } from './messages';

/** A source's address comes from a file or feed, so it may open only a web page, never another app. */
const WEB_URL_PATTERN = /^https?:\/\//i;

export function FactsSection({ incident }: { incident: Incident }): ReactNode {
  const { occurredAt, inForceUntil, parties, impact, injuredCount, reporterName, hideReporter, source } =
    incident;
  const t = useTranslate();
  const { formatDate, formatTime, formatDateTime, formatAge, formatNumber } = useFormatter();
  const now = useServerTime(MINUTE_MS);
  const category = useCategoryText(incident.categoryId);
  return (
    <Section title={t(detailMessages.details)}>
      <RowGroup>
        {category && (
          <FactRow label={t(messages.category)} value={category.name} note={category.definition} />
        )}
        <FactRow
          label={t(messages.occurredAt)}
          value={`${formatDate(occurredAt)} · ${formatTime(occurredAt)}`}
          note={formatAge(occurredAt, now)}
        />
        {inForceUntil !== null && (
          <FactRow label={t(detailMessages.inForceUntil)} value={formatDateTime(inForceUntil)} />
        )}
        <FactRow
          label={t(messages.parties)}
          value={parties.length === 0 ? t(detailMessages.notStated) : undefined}
        >
          <PartyTags parties={parties} />
        </FactRow>
        {impact !== null && <FactRow label={t(messages.impact)} value={t(impactLabels[impact])} />}
        {injuredCount > 0 && <FactRow label={t(messages.injuredCount)} value={formatNumber(injuredCount)} />}
        {(reporterName !== null || hideReporter) && (
          <FactRow
            label={t(detailMessages.reportedBy)}
            value={reporterName ?? t(detailMessages.nameHidden)}
            note={reporterName !== null && hideReporter ? t(detailMessages.nameForReporterOnly) : undefined}
          />
        )}
        {source && <FactRow label={t(detailMessages.source)} value={source.name} />}
        {source?.url && WEB_URL_PATTERN.test(source.url) ? <SourceLink url={source.url} /> : null}
      </RowGroup>
    </Section>
  );
}

function SourceLink({ url }: { url: string }): ReactNode {
  const t = useTranslate();
  const { externalApps } = useDevice();

  async function openSource(): Promise<void> {
    if (!(await externalApps.openUrl(url))) showToast(t(detailMessages.cannotOpenSource), 'danger');
  }

  return (
    <Row
      icon={ExternalLink}
      iconColor="accent"
      title={t(detailMessages.openSource)}
      onPress={() => void openSource()}
    />
  );
}
