import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  BottomSheet,
  Button,
  Icon,
  ListCard,
  ListRow,
  Notice,
  OptionCard,
  RequestErrorNotice,
  Text,
  TextField,
} from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { missionsApi } from '../api';
import { reportDraftChanged, selectReportDraft, selectSessionKey } from '../missionsSlice';

const REPORT_REASONS = ['harassment', 'minor', 'offTopic', 'other'];
const MAX_NOTE_LENGTH = 1000;
const EMPTY_REPORT = { reason: null, note: '' };

function SafetyRow({ name, icon, tone, isDone, isLoading, onPress }) {
  const { t } = useTranslation('missions');
  if (isDone) {
    return (
      <ListRow
        icon={icon}
        tone="neutral"
        title={t(`safety.${name}.doneTitle`)}
        subtitle={t(`safety.${name}.doneMessage`)}
        trailing={<Icon name="checkmark-circle" size={24} />}
      />
    );
  }
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`safety.${name}.title`)}
      subtitle={t(`safety.${name}.message`)}
      trailing={isLoading ? <ActivityIndicator /> : undefined}
      isDisabled={isLoading}
      onPress={onPress}
    />
  );
}

function ReportFields({ report, isTooLong, onChange }) {
  const { t } = useTranslation('missions');
  const styles = useStyles();
  return (
    <>
      <View role="radiogroup" aria-label={t('safety.report.question')} style={styles.reasons}>
        {REPORT_REASONS.map((reason) => (
          <OptionCard
            key={reason}
            title={t(`safety.report.reasons.${reason}`)}
            isSelected={reason === report.reason}
            onPress={() => onChange({ ...report, reason })}
          />
        ))}
      </View>
      <TextField
        multiline
        label={t('safety.report.note')}
        value={report.note}
        characterLimit={MAX_NOTE_LENGTH}
        error={isTooLong ? t('safety.report.noteTooLong', { limit: MAX_NOTE_LENGTH }) : undefined}
        inputStyle={styles.note}
        onChangeText={(note) => onChange({ ...report, note })}
      />
    </>
  );
}

/**
 * Report, "Don't match us again" and block, during the call or after it. An unsent report
 * is kept in the store, so it outlasts the screen. `onBlock` runs before the request is sent.
 */
export function SafetySheet({ isVisible, session, isInCall = false, onBlock, onClose }) {
  const { t } = useTranslation('missions');
  const styles = useStyles();
  const dispatch = useDispatch();
  const sessionId = session.id;
  const [page, setPage] = useState('menu');
  const sessionKey = useSelector((state) => selectSessionKey(state, sessionId));
  const report = useSelector((state) => selectReportDraft(state, sessionKey)) ?? EMPTY_REPORT;
  const [sendReport, reporting] = missionsApi.useReportPartnerMutation();
  const [sendBlock, blocking] = missionsApi.useBlockPartnerMutation();
  const [declineRematch, declining] = missionsApi.useDeclineRematchMutation();
  const { partner } = session;
  const isTooLong = [...report.note].length > MAX_NOTE_LENGTH;
  const isBlocked = partner?.isBlocked || blocking.isSuccess;
  const setReport = (draft) => dispatch(reportDraftChanged({ sessionKey, draft }));
  const openMenu = () => setPage('menu');

  async function submitReport() {
    const { error } = await sendReport({ sessionId, ...report });
    if (error) return;
    setReport(EMPTY_REPORT);
    openMenu();
  }

  async function blockPartner() {
    onBlock?.();
    const { error } = await sendBlock({ sessionId });
    if (!error) openMenu();
  }

  const renderFooter = (request, buttonProps) => (
    <>
      <RequestErrorNotice error={request.error} />
      <View style={styles.actions}>
        <Button
          variant="text"
          label={t('common:back')}
          isDisabled={request.isLoading}
          onPress={openMenu}
        />
        <Button
          isLoading={request.isLoading}
          cooldownKey={page}
          style={styles.submit}
          {...buttonProps}
        />
      </View>
    </>
  );

  const pages = {
    menu: {
      title: t('safety.title', { alias: partner?.alias }),
      children: (
        <>
          {(partner?.isReported || reporting.isSuccess) && (
            <Notice
              tone="primary"
              title={t('safety.report.doneTitle')}
              message={isBlocked ? undefined : t('safety.report.doneMessage')}
            />
          )}
          <RequestErrorNotice error={declining.error} />
          <ListCard>
            <SafetyRow
              name="report"
              icon="flag-outline"
              tone="warning"
              onPress={() => setPage('report')}
            />
            <SafetyRow
              name="noRematch"
              icon="person-remove-outline"
              tone="neutral"
              isDone={partner?.isRematchDeclined || declining.isSuccess || isBlocked}
              isLoading={declining.isLoading}
              onPress={() => declineRematch({ sessionId })}
            />
            <SafetyRow
              name="block"
              icon="ban-outline"
              tone="error"
              isDone={isBlocked}
              onPress={() => setPage('block')}
            />
          </ListCard>
        </>
      ),
    },
    report: {
      title: t('safety.report.question'),
      children: <ReportFields report={report} isTooLong={isTooLong} onChange={setReport} />,
      // The note's error is the last child, and would appear below the fold.
      shouldScrollToEnd: isTooLong,
      footer: renderFooter(reporting, {
        label: t('safety.report.submit'),
        isDisabled: !report.reason || isTooLong,
        onPress: submitReport,
      }),
    },
    block: {
      title: t('safety.block.question', { alias: partner?.alias }),
      children: <Text>{t(`safety.block.${isInCall ? 'duringCall' : 'afterCall'}`)}</Text>,
      footer: renderFooter(blocking, {
        variant: 'danger',
        label: t('safety.block.submit'),
        onPress: blockPartner,
      }),
    },
  };

  return <BottomSheet isVisible={isVisible} onClose={onClose} {...pages[page]} />;
}

const useStyles = createStyles(({ spacing }) => ({
  reasons: { gap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  submit: { flex: 1 },
  note: { minHeight: 72 },
}));
