import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Section } from '../../../shared/components';
import { CanDoCard } from './CanDoCard';

const COLLAPSED_COUNT = 4;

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
        <CanDoCard key={canDo.skillTag} canDo={canDo} isNext={canDo.skillTag === nextSkillTag} />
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
