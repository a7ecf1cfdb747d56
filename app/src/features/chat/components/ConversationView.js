import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';

import { RecorderNotice } from '../../../shared/audio';
import { Button, ConfirmDialog, Screen, Text, useIsShortScreen } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { useHardwareBack } from '../../../shared/useHardwareBack';
import { DictionarySheet } from '../../dictionary';
import { WordPressContext } from '../../practice';
import { selectDraft } from '../chatDraftsSlice';
import { getPhase, hasUnstoredTurn, isTurnInFlight } from '../conversation/conversationMachine';
import { ConversationNotices } from './ConversationNotices';
import { Countdown } from './Countdown';
import { HintSheet } from './HintSheet';
import { ReplyReportSheet } from './ReplyReportSheet';
import { Stage } from './Stage';
import { TextComposer } from './TextComposer';
import { Transcript } from './Transcript';
import { VoiceControls } from './VoiceControls';

/** Returns the typed turn and the streamed reply that the stored transcript lacks. */
function listPendingLines(state) {
  const { turn, sentences } = state;
  return [
    turn?.text && hasUnstoredTurn(state) && { speaker: 'learner', text: turn.text },
    sentences.length > 0 && { speaker: 'partner', text: sentences.join(' ') },
  ].filter(Boolean);
}

export function ConversationView({ conversation, state, recorder, recorderStatus, onEnd }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const scrollRef = useRef(null);
  const [isTyping, setIsTyping] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  // The one open sheet or dialog: `{name: 'hint' | 'end' | 'word' | 'report', value}`.
  const [overlay, setOverlay] = useState(null);
  const [reportedIds, setReportedIds] = useState([]);
  const { chat } = state;
  const hasDraft = useSelector((root) => selectDraft(root, chat.id).text.trim() !== '');
  const scene = chat.scenes.at(-1);
  const phase = getPhase(state, recorderStatus);
  const isTurnUnsent = hasUnstoredTurn(state) && (state.isReconnecting || !isTurnInFlight(state));
  const isMicrophoneAllowed = !isTyping && !overlay;

  const closeOverlay = () => setOverlay(null);
  const confirmEnd = useCallback(() => setOverlay({ name: 'end' }), []);
  const openDictionary = useCallback((value) => setOverlay({ name: 'word', value }), []);
  const scrollToEnd = () => scrollRef.current?.scrollToEnd();
  const transcript = chat.transcript.map((line) =>
    reportedIds.includes(line.id) ? { ...line, isReported: true } : line,
  );

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useHardwareBack(confirmEnd);
  useEffect(
    () => conversation.setOptions({ isMicrophoneAllowed }),
    [conversation, isMicrophoneAllowed],
  );

  const header = (
    <View style={styles.header}>
      <View style={styles.fill}>
        <Text variant="overline">{t('title')}</Text>
        <Text
          variant={isShortScreen ? 'label' : 'heading'}
          color="heading"
          role="heading"
          canHoldHangul={chat.lang === 'ko'}
        >
          {scene.title}
        </Text>
      </View>
      <Countdown chat={chat} onLastSeconds={conversation.finishTurn} />
    </View>
  );
  const footer = isTyping ? (
    <TextComposer
      chat={chat}
      isBusy={isTurnInFlight(state)}
      onSend={conversation.sendText}
      onSpeak={() => setIsTyping(false)}
      onEnd={confirmEnd}
    />
  ) : (
    <VoiceControls
      phase={phase}
      recorder={recorder}
      onMicrophonePress={conversation.pressMicrophone}
      onType={() => setIsTyping(true)}
      onEnd={confirmEnd}
    />
  );

  return (
    <Screen
      hasGradient
      isScrollable={false}
      header={header}
      footer={footer}
      contentStyle={styles.content}
    >
      {!(isTyping && isShortScreen) && (
        <Stage
          phase={phase}
          isReconnecting={state.isReconnecting}
          isGuided={chat.isGuided}
          isCompact={isShortScreen || isTyping}
        />
      )}
      <WordPressContext value={openDictionary}>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          style={[styles.scroll, isScrolled && styles.scrolled]}
          contentContainerStyle={styles.scrollContent}
          onContentSizeChange={scrollToEnd}
          onLayout={scrollToEnd}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
          scrollEventThrottle={100}
        >
          {!isTyping && <RecorderNotice />}
          {state.isVoiceMissing && (
            <Text variant="caption" align="center">
              {t('notices.noVoice', { language: t(`common:languages.${chat.lang}`) })}
            </Text>
          )}
          <Transcript
            isLive
            chat={{ ...chat, transcript }}
            pendingLines={listPendingLines(state)}
            onReport={(value) => setOverlay({ name: 'report', value })}
          />
          <ConversationNotices
            state={state}
            recorderStatus={recorderStatus}
            isTyping={isTyping}
            onRetry={conversation.retryTurn}
          />
          <Button
            isCompact
            variant="text"
            icon="bulb-outline"
            label={t('hint.title')}
            detail={t('hint.progress', {
              met: scene.objectives.filter(({ isMet }) => isMet).length,
              total: scene.objectives.length,
            })}
            onPress={() => setOverlay({ name: 'hint' })}
          />
        </ScrollView>
      </WordPressContext>
      {overlay?.name === 'hint' && <HintSheet chat={chat} onClose={closeOverlay} />}
      <DictionarySheet
        selection={overlay?.name === 'word' ? overlay.value : null}
        onClose={closeOverlay}
      />
      <ReplyReportSheet
        chatId={chat.id}
        line={overlay?.name === 'report' ? overlay.value : null}
        onReported={({ id }) => setReportedIds([...reportedIds, id])}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        isVisible={overlay?.name === 'end'}
        icon="chatbubbles-outline"
        title={t('end.title')}
        message={t(hasDraft || isTurnUnsent ? 'end.unsentMessage' : 'end.message')}
        confirmLabel={t('end.confirm')}
        onConfirm={() => {
          closeOverlay();
          onEnd();
        }}
        onCancel={closeOverlay}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  content: { gap: spacing.sm, paddingBottom: 0 },
  scroll: {
    flex: 1,
    marginHorizontal: -spacing.gutter,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
  scrolled: { borderColor: `${colors.primary}66` },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
}));
