import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeakButton } from '../../../shared/audio';
import {
  Card,
  Divider,
  FadeIn,
  IconButton,
  IconCircle,
  Pill,
  Text,
  useAnnouncement,
  useIsShortScreen,
} from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { TargetText } from '../../practice';
import { getItemMarks } from '../itemMarks';

const LONG_TEXT_LENGTH = 70;

function getTextVariants({ front, back }, isShortScreen) {
  if (Math.max(front.length, back.length) > LONG_TEXT_LENGTH) {
    return { frontVariant: 'body', backVariant: isShortScreen ? 'label' : 'subheading' };
  }
  if (isShortScreen) return { frontVariant: 'subheading', backVariant: 'subheading' };
  return { frontVariant: 'target', backVariant: 'title' };
}

/** The cue of `item` and, once `isRevealed`, its answer. `hasNext` draws the card beneath. */
export function ReviewCard({ item, isRevealed, hasNext, onEdit, onAnswerLayout }) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const { frontMarks, backMarks } = getItemMarks(item);
  const { frontVariant, backVariant } = getTextVariants(item, isShortScreen);
  const iconSize = isShortScreen ? 44 : 56;
  useAnnouncement(isRevealed && item.back);

  return (
    <FadeIn style={styles.stack}>
      {hasNext && <View style={styles.nextCard} />}
      <Card style={styles.card}>
        <View style={styles.labels}>
          <Pill
            label={t(item.category ? `practice:categories.${item.category}` : `kinds.${item.kind}`)}
            style={styles.pill}
          />
          <IconButton icon="ellipsis-horizontal" label={t('edit.open')} onPress={onEdit} />
        </View>
        <View style={[styles.side, !isShortScreen && styles.spaciousFront]}>
          <Text variant="overline" role="heading" align="center">
            {t(`cues.${item.kind}`, { language: t(`common:languages.${item.lang}`) })}
          </Text>
          <TargetText
            canHoldHangul
            text={item.front}
            language={item.kind === 'correction' ? item.lang : undefined}
            marks={frontMarks}
            variant={frontVariant}
            color="body"
            weight="regular"
            align="center"
          />
        </View>
        <Divider />
        <View style={[styles.side, styles.back]}>
          {isRevealed ? (
            <FadeIn onLayout={onAnswerLayout} style={styles.answer}>
              <TargetText
                canHoldHangul
                text={item.back}
                language={item.lang}
                marks={backMarks}
                variant={backVariant}
                color="strong"
                align="center"
              />
              {item.reason && (
                <Text variant="small" align="center">
                  {item.reason}
                </Text>
              )}
              <SpeakButton text={item.back} language={item.lang} size={iconSize} />
            </FadeIn>
          ) : (
            <>
              <IconCircle name="chatbubble-ellipses-outline" tone="neutral" size={iconSize} />
              <Text variant="small" align="center">
                {t('sayAloud')}
              </Text>
            </>
          )}
        </View>
      </Card>
    </FadeIn>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  stack: { flexGrow: 1, paddingBottom: spacing.md },
  nextCard: {
    position: 'absolute',
    right: spacing.lg,
    bottom: 0,
    left: spacing.lg,
    height: spacing.xxxl,
    backgroundColor: colors.primaryTint,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  card: { flexGrow: 1, gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginRight: -spacing.sm },
  pill: { alignSelf: 'center' },
  side: {
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  spaciousFront: { minHeight: 200, paddingBottom: spacing.xl },
  // Only the back grows, so that revealing the answer does not move the cue.
  back: { flexGrow: 1 },
  answer: { alignItems: 'center', alignSelf: 'stretch', gap: spacing.sm },
}));
