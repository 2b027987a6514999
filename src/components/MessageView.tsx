import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors} from '../theme/colors';
import {COLUMN_MAXIMUM_WIDTH, spacing} from '../theme/layout';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';

interface MessageViewProps {
  illustration: ReactNode;
  title: string;
  message: string;
  buttons: ButtonProps[];
}

/** An empty or error state: what happened, and what to do next. */
export function MessageView({
  illustration,
  title,
  message,
  buttons,
}: MessageViewProps): ReactElement {
  return (
    <View style={styles.column}>
      <ScrollView contentContainerStyle={styles.content}>
        {illustration}
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color={colors.secondaryText} align="center">
          {message}
        </AppText>
      </ScrollView>
      {buttons.map(button => (
        <Button key={button.label} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_MAXIMUM_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.screen,
  },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
