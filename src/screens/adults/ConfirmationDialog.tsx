import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Dialog} from '../../components/Dialog';
import {Picture} from '../../components/Picture';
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
  return (
    <Dialog
      title={title}
      illustration={
        imageId !== undefined && <Picture imageId={imageId} size={80} />
      }
      onDismiss={onCancel}
      buttons={[
        {label: confirmLabel, hue: 'red', onPress: onConfirm},
        {label: cancelLabel, onPress: onCancel},
      ]}>
      <AppText color={colors.secondaryText} align="center">
        {warning}
      </AppText>
    </Dialog>
  );
}
