import { createAudioPlayer } from 'expo-audio';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components';
import { useServices } from '../services';
import { claimAudioSession } from './audioSession';

// Without `keepAudioSessionActive`, iOS ends the session on pause, under the next owner.
const PLAYER_OPTIONS = { updateInterval: 100, keepAudioSessionActive: true };

/** Replays `recording` from the recording store, or from `loadUri()`. `progress` runs from 0 to 1. */
export function useRecordingPlayback(recording, loadUri) {
  const { t } = useTranslation('audio');
  const { recordingStore } = useServices();
  const showToast = useToast();
  const playbackRef = useRef(null);
  const [positionMs, setPositionMs] = useState(null);

  const stop = useCallback(() => {
    const { player, subscription } = playbackRef.current ?? {};
    playbackRef.current = null;
    subscription?.remove();
    player?.pause();
    player?.remove();
    // `remove` only unregisters the player; its decoder would stay open until garbage collection.
    player?.release();
    setPositionMs(null);
  }, []);
  useEffect(() => stop, [stop, recording.id]);

  function handleFailure() {
    stop();
    showToast(t('playbackFailed'), { isError: true });
  }

  // A missing or undecodable file does not throw: the player reports it in `error`.
  function handleStatus({ error, didJustFinish, currentTime }) {
    if (error) handleFailure();
    else if (didJustFinish) stop();
    else setPositionMs(currentTime * 1000);
  }

  async function startPlayback() {
    const playback = {};
    playbackRef.current = playback;
    setPositionMs(0);
    try {
      await claimAudioSession(stop);
      const uri = await (loadUri ? loadUri() : recordingStore.getUri(recording.id));
      if (playbackRef.current !== playback) return;
      playback.player = createAudioPlayer({ uri }, PLAYER_OPTIONS);
      playback.subscription = playback.player.addListener('playbackStatusUpdate', handleStatus);
      playback.player.play();
    } catch {
      if (playbackRef.current === playback) handleFailure();
    }
  }

  const isPlaying = positionMs !== null;
  return {
    isPlaying,
    progress: isPlaying ? positionMs / Math.max(1, recording.durationMs) : 0,
    togglePlayback: isPlaying ? stop : startPlayback,
  };
}
