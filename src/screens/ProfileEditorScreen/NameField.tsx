import {useState, type ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {useWindowLayout} from '../../components/useWindowLayout';
import type {Hue} from '../../domain/hue';
import {
  getProfileNameLength,
  MAXIMUM_NAME_LENGTH,
} from '../../domain/profileName';
import {editorStrings} from '../../strings/adults';
import {colors, hues} from '../../theme/colors';
import {OUTLINE_WIDTH, radii, spacing} from '../../theme/layout';
import {fonts} from '../../theme/typography';
import {usePaneLayout} from '../layout/Panes';

/** Below this width, at font scale 1, the field needs the avatar's room. */
const AVATAR_MINIMUM_WIDTH = 270;

interface NameFieldProps {
  name: string;
  avatarColor: Hue;
  errorMessage: string | null;
  onChange: (name: string) => void;
}

export function NameField({
  name,
  avatarColor,
  errorMessage,
  onChange,
}: NameFieldProps): ReactElement {
  const {fontScale} = useWindowLayout();
  const {paneWidth} = usePaneLayout();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.row}>
      {paneWidth / fontScale >= AVATAR_MINIMUM_WIDTH && (
        <View style={styles.avatar}>
          <Avatar name={name} hue={avatarColor} size={78} />
          {name.trim() === '' && (
            <View style={styles.placeholder}>
              <Icon name="account" size={44} color={colors.textOnBase} />
            </View>
          )}
        </View>
      )}
      <View style={styles.field}>
        <View style={styles.labelRow}>
          <AppText variant="label" style={styles.fill}>
            {editorStrings.name}
          </AppText>
          <AppText variant="caption" color={colors.secondaryText}>
            {`${getProfileNameLength(name)}/${MAXIMUM_NAME_LENGTH}`}
          </AppText>
        </View>
        <TextInput
          aria-label={editorStrings.name}
          accessibilityHint={errorMessage ?? undefined}
          value={name}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholder={editorStrings.namePlaceholder}
          placeholderTextColor={colors.secondaryText}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          maxFontSizeMultiplier={2}
          style={[
            styles.input,
            isFocused && styles.focusedInput,
            errorMessage !== null && styles.invalidInput,
          ]}
        />
        {errorMessage !== null && (
          <View style={styles.error}>
            <Icon name="alert-circle" size={19} color={hues.red.dark} />
            <AppText
              role="alert"
              variant="caption"
              color={hues.red.dark}
              style={styles.fill}>
              {errorMessage}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  avatar: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
  },
  placeholder: {position: 'absolute'},
  field: {flex: 1, gap: spacing.xs},
  labelRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.mutedIcon,
    borderRadius: radii.small,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.bodyStrong,
    fontSize: 18,
  },
  focusedInput: {borderColor: hues.blue.dark},
  invalidInput: {borderColor: hues.red.dark},
  error: {flexDirection: 'row', gap: spacing.xs},
});
