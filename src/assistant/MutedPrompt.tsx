import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {useIsAppActive} from '../components/useIsAppActive';
import {useServices} from '../services/ServicesContext';
import {useSpeechState} from '../services/speechState';
import {childStrings} from '../strings/children';
import {colors} from '../theme/colors';
import {radii, spacing} from '../theme/layout';

const VOLUME_POLL_INTERVAL_MS = 500;

/** Polls the media volume during speech, and after it for as long as the volume is 0. */
function useIsMuted(): boolean {
  const {volumeSource} = useServices();
  const [isMuted, setIsMuted] = useState(false);
  const isSpeaking = useSpeechState(state => state.audioId !== null);
  const shouldPoll = useIsAppActive() && (isSpeaking || isMuted);

  useEffect(() => {
    if (!shouldPoll) {
      return;
    }
    const interval = setInterval(() => {
      volumeSource.getVolume().then(
        volume => setIsMuted(volume === 0),
        () => setIsMuted(false),
      );
    }, VOLUME_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [shouldPoll, volumeSource]);

  return isMuted;
}

export function MutedPrompt(): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!useIsMuted()) {
    return null;
  }
  return (
    <View style={[styles.prompt, {top: insets.top}]}>
      <Icon name="volume-off" size={18} color={colors.textOnDark} />
      <AppText
        variant="captionStrong"
        color={colors.textOnDark}
        maxFontSizeMultiplier={1.2}>
        {childStrings.raiseVolume}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.textOnBase,
    pointerEvents: 'none',
  },
});
