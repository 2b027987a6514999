import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Dialog} from '../../components/Dialog';
import {Picture} from '../../components/Picture';
import {useWindowLayout} from '../../components/useWindowLayout';
import {colors} from '../../theme/colors';

interface ConfirmationDialogProps {
  imageId?: string;
  title: string;
  warning: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmationDialog({
  imageId,
  title,
  warning,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmationDialogProps): ReactElement {
  const {hasLargeText} = useWindowLayout();
  return (
    <Dialog
      title={title}
      illustration={
        imageId !== undefined &&
        !hasLargeText && <Picture imageId={imageId} size={80} />
      }
      onDismiss={onCancel}
      buttons={[
        {label: confirmLabel, hue: 'red', onPress: onConfirm},
        {label: cancelLabel, onPress: onCancel},
      ]}>
      <AppText
        color={colors.secondaryText}
        align="center"
        style={styles.warning}>
        {warning}
      </AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  warning: {alignSelf: 'stretch'},
});
