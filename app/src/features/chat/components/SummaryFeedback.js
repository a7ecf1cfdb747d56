import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import {
  Card,
  RequestErrorNotice,
  Section,
  SkeletonGroup,
  SkeletonText,
  Text,
} from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import {
  FeedbackCard,
  NoMistakesCard,
  TargetText,
  getFeedbackMarks,
  getItemsWithContext,
} from '../../practice';
import { reportItem } from '../api';

function LineFeedback({ chat, line, itemChanges }) {
  const dispatch = useDispatch();
  const styles = useStyles();
  const items = getItemsWithContext({ transcript: line.text, items: line.items });
  return (
    <View style={styles.line}>
      <TargetText
        text={line.text}
        language={chat.lang}
        variant="label"
        marks={getFeedbackMarks(line.items)}
      />
      {items.map(itemChanges.applyChanges).map((item) => (
        <FeedbackCard
          key={item.id}
          item={item}
          language={chat.lang}
          sendReport={(reason) => dispatch(reportItem(chat.id, item.id, reason))}
          onSavedChange={(isSaved) => itemChanges.setSaved(item, isSaved)}
          onReported={() => itemChanges.markReported(item)}
        />
      ))}
    </View>
  );
}

/** The learner's lines that have feedback, each above its cards. */
export function SummaryFeedback({ chat, itemChanges, error, onRetry }) {
  const { t } = useTranslation('chat');
  const lines = chat.transcript.filter(({ items }) => items.length > 0);
  const isPending = chat.unanalysedTurnCount > 0;
  return (
    <Section title={t('summary.feedback')}>
      {lines.map((line) => (
        <LineFeedback key={line.id} chat={chat} line={line} itemChanges={itemChanges} />
      ))}
      <RequestErrorNotice error={error} action={{ label: t('common:retry'), onPress: onRetry }} />
      {isPending && !error && (
        <>
          <Text variant="small" role="status">
            {t('summary.analysing', { count: chat.unanalysedTurnCount })}
          </Text>
          <SkeletonGroup>
            <Card>
              <SkeletonText lineCount={4} />
            </Card>
          </SkeletonGroup>
        </>
      )}
      {!isPending && lines.length === 0 && (
        <NoMistakesCard checkedErrorClasses={chat.checkedErrorClasses} language={chat.lang} />
      )}
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  line: { gap: spacing.sm, marginBottom: spacing.sm },
}));
