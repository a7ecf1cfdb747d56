import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Section, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

const DOCUMENT_NAMES = ['terms', 'privacy'];

/** How to cancel in `store`, and the legal links. Without `store`, only the links. */
export function SubscriptionTerms({ store }) {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  return (
    <>
      {store && (
        <Section title={t('cancellation.title')}>
          <Text variant="small">{t(`cancellation.${store}`)}</Text>
          <Text variant="small">{t('cancellation.effect')}</Text>
        </Section>
      )}
      <View style={styles.links}>
        {DOCUMENT_NAMES.map((name) => (
          <Button
            key={name}
            isCompact
            variant="text"
            role="link"
            label={t(`legal:${name}`)}
            onPress={() => router.navigate(`/legal/${name}`)}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(() => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
