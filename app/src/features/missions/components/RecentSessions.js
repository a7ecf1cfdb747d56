import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Divider, ListRow, Section } from '../../../shared/components';
import { formatDateTime } from '../../../shared/formatDateTime';
import { openSession } from '../navigation';

const COLLAPSED_COUNT = 2;

function describeOutcome(t, { state, evidenceStatus, evalScore }) {
  if (state === 'aborted') return t('recent.aborted');
  if (evidenceStatus === 'evaluated') return t('recent.score', { score: evalScore });
  return t(evidenceStatus === 'pending' ? 'recent.pending' : 'recent.evidenceDue');
}

/** Past calls, each of which leads to its result and to the safety controls. */
export function RecentSessions({ sessions }) {
  const { t, i18n } = useTranslation('missions');
  const [isExpanded, setIsExpanded] = useState(false);
  if (sessions.length === 0) return null;
  const shownSessions = isExpanded ? sessions : sessions.slice(0, COLLAPSED_COUNT);

  return (
    <Section title={t('recent.title')}>
      <Card isPadded={false}>
        {shownSessions.map((session, index) => (
          <Fragment key={session.id}>
            {index > 0 && <Divider />}
            <ListRow
              icon={`${session.mission.icon}-outline`}
              tone="neutral"
              title={session.mission.title}
              subtitle={[
                describeOutcome(t, session),
                session.partnerAlias,
                formatDateTime(session.createdAt, i18n.language),
              ]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => openSession(session.id)}
            />
          </Fragment>
        ))}
      </Card>
      {shownSessions.length < sessions.length && (
        <Button variant="text" label={t('recent.showMore')} onPress={() => setIsExpanded(true)} />
      )}
    </Section>
  );
}
