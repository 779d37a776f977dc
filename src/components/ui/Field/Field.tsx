import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {AppText} from '../AppText';
import {useAnnouncement} from '../Notice';
import {styles} from './styles';

export interface BaseFieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint` while set. */
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

interface FieldProps extends BaseFieldProps {
  counter?: ReactNode;
  children: ReactNode;
}

/** The label, hint and error around an input. The input sets its own aria-label. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  counter,
  style,
  children,
}: FieldProps): ReactElement {
  const message = error || hint;
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="labelSmall" style={styles.label}>
          {label}
        </AppText>
      )}
      {children}
      {message || counter ? (
        <View style={styles.footer}>
          <AppText
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'error' : 'textSecondary'}
            style={styles.message}>
            {message}
          </AppText>
          {counter}
        </View>
      ) : null}
    </View>
  );
}
