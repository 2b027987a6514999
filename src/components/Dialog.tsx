import type {ReactElement, ReactNode} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../theme/colors';
import {COLUMN_MAXIMUM_WIDTH, radii, spacing} from '../theme/layout';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {usePressHandler} from './usePressHandler';

interface DialogProps {
  title: string;
  /** Shown above the title. */
  illustration?: ReactNode;
  buttons: ButtonProps[];
  /** Called for the system back action and for a tap outside the sheet. */
  onDismiss: () => void;
  children?: ReactNode;
}

/** A bottom sheet, open while it is rendered. Its content scrolls and its buttons are pinned. */
export function Dialog({
  title,
  illustration,
  buttons,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The second tap of a double tap on the opening button lands outside the sheet.
  const handleOutsidePress = usePressHandler(onDismiss, true);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}>
      <View style={[styles.scrim, {paddingTop: insets.top}]}>
        <Pressable
          testID="dialog-outside"
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={handleOutsidePress}
          style={styles.outside}
        />
        <View
          style={[styles.sheet, {paddingBottom: insets.bottom + spacing.lg}]}>
          <ScrollView contentContainerStyle={styles.content}>
            {illustration}
            <AppText role="heading" variant="title" align="center">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            {buttons.map(button => (
              <Button key={button.label} {...button} />
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  outside: {flexGrow: 1, minHeight: spacing.lg},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_MAXIMUM_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.screen,
    paddingBottom: spacing.md,
  },
  buttons: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
});
