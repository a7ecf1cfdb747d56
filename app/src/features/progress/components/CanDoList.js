import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, Notice, Section } from '../../../shared/components';
import { openCanDo } from '../openCanDo';
import { CanDoMarker } from './CanDoMarker';

const COLLAPSED_COUNT = 4;

function describeCanDo(t, canDo, isNext) {
  const { achievedAt, evidenceCount, transferRate, transferSuccesses, transferTries } = canDo;
  const status = [
    achievedAt && t('canDo.achieved'),
    t('canDo.evidenceCount', { count: evidenceCount }),
  ];
  const transfers = [
    transferTries > 0 &&
      t('canDo.tries', { successCount: transferSuccesses, count: transferTries, transferRate }),
    isNext && t('canDo.next'),
  ];
  return [status, transfers]
    .map((parts) => parts.filter(Boolean).join(' · '))
    .filter(Boolean)
    .join('\n');
}

export function CanDoList({ canDos, nextSkillTag }) {
  const { t } = useTranslation('progress');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCanDos = canDos.filter(
    ({ skillTag }, index) => isExpanded || index < COLLAPSED_COUNT || skillTag === nextSkillTag,
  );
  return (
    <Section title={t('canDo.title')}>
      {canDos.length === 0 && <Notice message={t('canDo.none')} />}
      {visibleCanDos.map((canDo) => (
        <Card key={canDo.skillTag} isPadded={false}>
          <ListRow
            leading={<CanDoMarker canDo={canDo} size={48} />}
            title={canDo.statement}
            subtitle={describeCanDo(t, canDo, canDo.skillTag === nextSkillTag)}
            onPress={() => openCanDo(canDo.skillTag)}
          />
        </Card>
      ))}
      {visibleCanDos.length < canDos.length && (
        <Button
          variant="text"
          label={t('canDo.showAll', { canDoCount: canDos.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
