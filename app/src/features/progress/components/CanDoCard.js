import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { CanDoMarker } from '../../practice';
import { openCanDo } from '../openCanDo';

const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

/** A link to the evidence of `canDo`. `isNext` marks it as the one to practise next. */
export function CanDoCard({ canDo, isNext }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const { skillTag, statement, achievedAt, evidenceCount, transferRate } = canDo;
  const status = joinParts(achievedAt && t('canDo.achieved'), isNext && t('canDo.next'));
  const details = joinParts(
    t('canDo.evidenceCount', { count: evidenceCount }),
    transferRate !== null && t('canDo.transferRate', { transferRate }),
  );

  return (
    <Card
      aria-label={joinParts(statement, status, details)}
      onPress={() => openCanDo(skillTag)}
      style={styles.card}
    >
      <CanDoMarker canDo={canDo} size={48} />
      <View style={styles.labels}>
        {status !== '' && (
          <Text variant="overline" color={isNext ? 'primaryText' : 'warning'}>
            {status}
          </Text>
        )}
        <Text variant="label">{statement}</Text>
        <Text variant="caption">{details}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="caption" />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  labels: { flex: 1, gap: 2 },
}));
