import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Kkachi, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { SpokenExample } from './SpokenExample';

/** Names what was checked in an answer with no feedback items. It does not call the answer correct. */
export function NoMistakesCard({ checkedErrorClasses, alternative, language }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  const checks = checkedErrorClasses
    .map((errorClass) => t(`errorClasses.${errorClass}`))
    .join(', ');
  return (
    <Card>
      <View style={styles.header}>
        <Kkachi pose="celebrating" size={56} isAnimated={false} />
        <Text variant="subheading" color="heading" role="heading" style={styles.title}>
          {t('noMistakes.title')}
        </Text>
      </View>
      {alternative && (
        <SpokenExample overline={t('feedback.anotherWay')} text={alternative} language={language} />
      )}
      {checks !== '' && <Text variant="caption">{t('noMistakes.checked', { checks })}</Text>}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
