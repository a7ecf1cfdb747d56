import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Section } from '../../../shared/components';
import { openPractice } from '../openPractice';

function describeEntry(t, { reason, situation }) {
  if (reason !== 'otherGoal') return t(`reasons.${reason}`);
  return `${t(`common:goals.${situation.goal}`)} · ${situation.skillName}`;
}

/** `entries` have the shape of the API's `Recommendation`. Renders nothing without entries. */
export function PracticeList({ title, entries, tone }) {
  const { t } = useTranslation('home');
  if (entries.length === 0) return null;

  return (
    <Section title={title}>
      <ListCard>
        {entries.map((entry) => (
          <ListRow
            key={entry.attemptId ?? entry.situation.id}
            icon={`${entry.situation.icon}-outline`}
            tone={tone}
            title={entry.situation.title}
            subtitle={describeEntry(t, entry)}
            onPress={() => openPractice(entry)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
