import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {PressableCard} from '../../components/PressableCard';
import {useWindowLayout} from '../../components/useWindowLayout';
import {gateStrings} from '../../strings/adults';
import {colors, getDarkSurface} from '../../theme/colors';
import {MINIMUM_TOUCH_SIZE} from '../../theme/layout';
import {Grid} from '../layout/Grid';

interface NumberPadProps {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onErase: () => void;
  onSubmit: () => void;
}

export function NumberPad({
  isDisabled,
  onDigit,
  onErase,
  onSubmit,
}: NumberPadProps): ReactElement {
  const {isShort} = useWindowLayout();
  const keyProps = {
    disabled: isDisabled,
    contentStyle: [styles.key, !isShort && styles.tallKey],
  };

  function renderDigitKey(digit: string): ReactElement {
    return (
      <PressableCard
        key={digit}
        {...keyProps}
        aria-label={digit}
        onPress={() => onDigit(digit)}>
        <AppText variant="title" maxFontSizeMultiplier={1.25}>
          {digit}
        </AppText>
      </PressableCard>
    );
  }

  return (
    <View needsOffscreenAlphaCompositing style={isDisabled && styles.disabled}>
      <Grid columnCount={3}>
        {[...'123456789'].map(renderDigitKey)}
        <PressableCard
          {...keyProps}
          aria-label={gateStrings.erase}
          onPress={onErase}>
          <Icon name="backspace-outline" size={28} />
        </PressableCard>
        {renderDigitKey('0')}
        <PressableCard
          {...keyProps}
          aria-label={gateStrings.submit}
          surface={getDarkSurface('teal')}
          isThrottled
          onPress={onSubmit}>
          <Icon name="check-bold" size={30} color={colors.textOnDark} />
        </PressableCard>
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    height: MINIMUM_TOUCH_SIZE,
  },
  tallKey: {height: 66},
  disabled: {opacity: 0.4},
});
