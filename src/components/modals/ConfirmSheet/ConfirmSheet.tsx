import type {ReactElement, ReactNode} from 'react';

import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {ErrorNotice} from '../../ui/ErrorNotice';
import {type BaseSheetProps, BottomSheet} from '../BottomSheet';

interface ConfirmSheetProps extends BaseSheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open, so that it can show `isLoading` and `error`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = false,
  isLoading,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant="quiet"
        isDisabled={isLoading}
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <BottomSheet {...sheetProps} footer={footer}>
      <ErrorNotice message={error} />
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </BottomSheet>
  );
}
