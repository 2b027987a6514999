import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Hue} from '../domain/hue';
import {commonStrings} from '../strings/common';
import {colors, hues} from '../theme/colors';
import {MINIMUM_TOUCH_SIZE, spacing} from '../theme/layout';
import {AppText} from './AppText';
import {HeaderPanel} from './HeaderPanel';
import {IconButton} from './IconButton';

/** The header is pinned, so its text grows less than the text that scrolls. */
const MAXIMUM_FONT_SCALE = 1.2;

interface HeaderProps {
  title: string;
  subtitle?: string;
  hue: Hue;
  onBack?: () => void;
  /** Shown at the right end. */
  accessory?: ReactNode;
}

export function Header({
  title,
  subtitle,
  hue,
  onBack,
  accessory,
}: HeaderProps): ReactElement {
  return (
    <HeaderPanel backgroundColor={hues[hue].base} contentStyle={styles.row}>
      {onBack !== undefined && (
        <IconButton
          icon="arrow-left"
          label={commonStrings.back}
          onPress={onBack}
          isThrottled
        />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="title"
          color={colors.textOnBase}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="captionStrong"
            color={colors.textOnBase}
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory}
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1, minHeight: MINIMUM_TOUCH_SIZE, justifyContent: 'center'},
});
