import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AssistantSprite} from '../../assistant/AssistantSprite';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';
import {commonStrings} from '../../strings/common';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/layout';

/** A shorter load shows only the background, so that nothing flashes. */
const INDICATOR_DELAY_MS = 300;

export function LoadingScreen(): ReactElement {
  const [isIndicatorShown, setIsIndicatorShown] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(
      () => setIsIndicatorShown(true),
      INDICATOR_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Screen>
      {isIndicatorShown && (
        <View style={styles.indicator}>
          <AssistantSprite grade={0} size={128} pose="greet" isAnimated />
          <AppText variant="heading" color={colors.secondaryText}>
            {commonStrings.loading}
          </AppText>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
