import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useErrorMessage } from '../../../shared/api';
import {
  Button,
  Card,
  ConfirmDialog,
  EmptyState,
  IconButton,
  NavigationBar,
  RequestErrorState,
  Screen,
  Section,
  Skeleton,
  SkeletonGroup,
  SkeletonText,
  useToast,
} from '../../../shared/components';
import { useNavigateBack } from '../../../shared/navigation';
import { DictionarySheet } from '../../dictionary';
import { WordPressContext } from '../../practice';
import { chatApi } from '../api';
import { draftRemoved } from '../chatDraftsSlice';
import { ReplyReportSheet } from '../components/ReplyReportSheet';
import { SummaryFeedback } from '../components/SummaryFeedback';
import { SummaryOverview } from '../components/SummaryOverview';
import { Transcript } from '../components/Transcript';
import { UnsentReplies } from '../components/UnsentReplies';
import { useChatItemChanges } from '../hooks/useChatItemChanges';
import { useSummary } from '../hooks/useSummary';

function DeleteButton({ chatId }) {
  const { t } = useTranslation('chat');
  const dispatch = useDispatch();
  const showToast = useToast();
  const navigateBack = useNavigateBack();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteChat, { isLoading }] = chatApi.useDeleteChatMutation();

  async function confirmDeletion() {
    const { error } = await deleteChat(chatId);
    setIsConfirming(false);
    // 404 follows a deletion whose response was lost.
    if (error && error.status !== 404) return showToast(getErrorMessage(error), { isError: true });
    dispatch(draftRemoved(chatId));
    showToast(t('delete.done'));
    navigateBack();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('delete.open')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        isLoading={isLoading}
        icon="trash-outline"
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

function SummaryContent({ chat, feedbackError, retryFeedback }) {
  const { t } = useTranslation('chat');
  const itemChanges = useChatItemChanges(chat.id);
  const [wordSelection, setWordSelection] = useState(null);
  const [reportedLine, setReportedLine] = useState(null);
  return (
    <>
      <WordPressContext value={setWordSelection}>
        <SummaryOverview chat={chat} itemChanges={itemChanges} />
        <SummaryFeedback
          chat={chat}
          itemChanges={itemChanges}
          error={feedbackError}
          onRetry={retryFeedback}
        />
        <Section title={t('transcript')}>
          <Transcript
            chat={{ ...chat, transcript: chat.transcript.map(itemChanges.applyChanges) }}
            onReport={setReportedLine}
          />
        </Section>
      </WordPressContext>
      <DictionarySheet selection={wordSelection} onClose={() => setWordSelection(null)} />
      <ReplyReportSheet
        chatId={chat.id}
        line={reportedLine}
        onReported={itemChanges.markReported}
        onClose={() => setReportedLine(null)}
      />
    </>
  );
}

function SummaryBody({ summary }) {
  const { t } = useTranslation('chat');
  const { error, isFetching, refetch } = summary.query;
  if (summary.chat?.turnCount > 0) return <SummaryContent {...summary} />;
  if (summary.chat) {
    return (
      <EmptyState
        pose="listening"
        title={t('summary.empty.title')}
        message={t('summary.empty.message')}
        action={{ label: t('chooseSituation'), onPress: () => router.dismissTo('/chat') }}
      />
    );
  }
  if (error) return <RequestErrorState error={error} isRetrying={isFetching} onRetry={refetch} />;
  return (
    <SkeletonGroup>
      <Skeleton width="70%" height={64} />
      <Skeleton height={76} radius={16} />
      <Card>
        <SkeletonText lineCount={4} />
      </Card>
    </SkeletonGroup>
  );
}

export function SummaryScreen() {
  const { t } = useTranslation('chat');
  const { chatId } = useLocalSearchParams();
  const navigateBack = useNavigateBack();
  const summary = useSummary(chatId);
  const hasTurns = summary.chat?.turnCount > 0;
  return (
    <Screen
      hasGradient
      header={
        <NavigationBar
          title={t('summary.title')}
          trailing={hasTurns && <DeleteButton chatId={chatId} />}
          onBack={navigateBack}
        />
      }
      footer={hasTurns && <Button label={t('summary.done')} onPress={navigateBack} />}
    >
      {summary.chat && <UnsentReplies chat={summary.chat} />}
      <SummaryBody summary={summary} />
    </Screen>
  );
}
