import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../theme/colors';

interface ScreenProps {
  /** Drawn edge to edge above the children, under the status bar. */
  header?: ReactNode;
  backgroundColor?: string;
  children: ReactNode;
}

/** Fills the window and keeps its children inside the safe area. */
export function Screen({
  header,
  backgroundColor = colors.background,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: header === undefined ? insets.top : 0,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.fill, {backgroundColor}]}>
      {header}
      <View style={[styles.fill, safeAreaStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
