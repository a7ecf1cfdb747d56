import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconCircle, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { TargetText } from '../../practice';
import { PACING } from '../conversation/pacing';
import { Bubble } from './Bubble';

function SceneCard({ scene, language }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  return (
    <Card role="listitem" style={styles.scene}>
      <View style={styles.sceneHeader}>
        <IconCircle name={`${scene.icon}-outline`} size={28} />
        <Text
          variant="caption"
          weight="semibold"
          canHoldHangul={language === 'ko'}
          style={styles.fill}
        >
          {t('scene.role', { role: scene.role })}
        </Text>
      </View>
      <TargetText text={scene.promptText} language={language} variant="small" color="strong" />
    </Card>
  );
}

/**
 * The lines of `chat`, with a card before each scene.
 *
 * @param {object} props
 * @param {object[]} [props.pendingLines] Lines that the server has not stored yet.
 * @param {boolean} [props.isLive] Highlights the partner's line when it is the last.
 */
export function Transcript({ chat, pendingLines = [], isLive, onReport }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const lines = [...chat.transcript, ...pendingLines];
  return (
    <View role="list" aria-label={t('transcript')} style={styles.list}>
      {lines.map((line, index) => {
        const isStored = index < chat.transcript.length;
        const isPartner = line.speaker === 'partner';
        return (
          <Fragment key={index}>
            {isStored && line.sceneIndex !== lines[index - 1]?.sceneIndex && (
              <SceneCard scene={chat.scenes[line.sceneIndex]} language={chat.lang} />
            )}
            <Bubble
              line={line}
              language={chat.lang}
              rate={PACING[chat.learnerLevel].speechRate}
              isCurrent={isLive && isPartner && index === lines.length - 1}
              onReport={isStored && isPartner ? onReport : undefined}
            />
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.sm + 2 },
  scene: { gap: spacing.xs + 2, padding: spacing.md },
  sceneHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
}));
