import { useTranslation } from 'react-i18next';

import {
  FadeIn,
  Notice,
  Pill,
  RequestErrorNotice,
  Screen,
  StepBar,
} from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { SKILL_ICONS } from '../skills';

function AnswerError({ error }) {
  const { t } = useTranslation('placement');
  const styles = useStyles();
  if (error?.code !== 'feedback_unavailable') return <RequestErrorNotice error={error} />;
  return <Notice tone="error" message={t('scoringFailed')} style={styles.error} />;
}

/** The frame of one item: the step bar, the skill, and `error` above the `footer`. */
export function ItemScreen({ placement, onClose, error, footer, scrollRef, children }) {
  const { t } = useTranslation('placement');
  const styles = useStyles();
  const { number, skill } = placement.item;
  const total = placement.itemCount;

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <StepBar
          label={t('progress', { number, total })}
          number={number}
          total={total}
          onClose={onClose}
        />
      }
      footer={
        <>
          <AnswerError error={error} />
          {footer}
        </>
      }
    >
      <FadeIn style={styles.page}>
        <Pill tone="primary" icon={SKILL_ICONS[skill]} label={t(`skills.${skill}`)} />
        {children}
      </FadeIn>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  page: { gap: spacing.md },
  error: { marginBottom: spacing.sm },
}));
