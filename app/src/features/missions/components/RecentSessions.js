import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListRow, Section } from '../../../shared/components';
import { formatDateTime } from '../../../shared/formatDateTime';
import { openSession } from '../navigation';

const COLLAPSED_COUNT = 2;
const OUTCOME_TONES = {
  aborted: 'neutral',
  pending: 'neutral',
  score: 'primary',
  evidenceDue: 'warning',
};

function getOutcome({ state, evidenceStatus }) {
  if (state === 'aborted') return 'aborted';
  if (evidenceStatus === 'evaluated') return 'score';
  return evidenceStatus === 'pending' ? 'pending' : 'evidenceDue';
}

function describeSession(t, language, session) {
  const outcome = t(`recent.${getOutcome(session)}`, { score: session.evalScore });
  // A no-break space keeps the alias on one line.
  const alias = session.partnerAlias?.replaceAll(' ', '\u00a0');
  const summary = [outcome, alias].filter(Boolean).join(' · ');
  return `${summary}\n${formatDateTime(session.createdAt, language)}`;
}

/** Past calls, each of which leads to its result and to the safety controls. */
export function RecentSessions({ sessions }) {
  const { t, i18n } = useTranslation('missions');
  const [isExpanded, setIsExpanded] = useState(false);
  if (sessions.length === 0) return null;
  const shownSessions = isExpanded ? sessions : sessions.slice(0, COLLAPSED_COUNT);

  return (
    <Section title={t('recent.title')}>
      <ListCard>
        {shownSessions.map((session) => (
          <ListRow
            key={session.id}
            icon={`${session.mission.icon}-outline`}
            tone={OUTCOME_TONES[getOutcome(session)]}
            title={session.mission.title}
            subtitle={describeSession(t, i18n.language, session)}
            onPress={() => openSession(session.id)}
          />
        ))}
      </ListCard>
      {shownSessions.length < sessions.length && (
        <Button variant="text" label={t('recent.showMore')} onPress={() => setIsExpanded(true)} />
      )}
    </Section>
  );
}
