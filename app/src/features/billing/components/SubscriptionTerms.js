import { useTranslation } from 'react-i18next';

import { Section, Text } from '../../../shared/components';
import { LegalLinks } from '../../legal';

/** How to cancel in `store`, and the legal links. Without `store`, only the links. */
export function SubscriptionTerms({ store }) {
  const { t } = useTranslation('billing');
  return (
    <>
      {store && (
        <Section title={t('cancellation.title')}>
          <Text variant="small">{t(`cancellation.${store}`)}</Text>
          <Text variant="small">{t('cancellation.effect')}</Text>
        </Section>
      )}
      <LegalLinks />
    </>
  );
}
