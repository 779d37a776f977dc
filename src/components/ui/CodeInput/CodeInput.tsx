import {useState, type ReactElement, type Ref} from 'react';
import {TextInput, View} from 'react-native';

import {colors} from '../../../theme';
import {AppText} from '../AppText';
import {Field, inputFrameStyles, type BaseFieldProps} from '../Field';
import {styles} from './styles';

const DIGIT_COUNT = 6;

interface CodeInputProps extends BaseFieldProps {
  value: string;
  /** Receives digits only. */
  onChangeText: (code: string) => void;
  /** Called when the last digit is typed, pasted or autofilled. */
  onComplete?: (code: string) => void;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

export function CodeInput({
  value,
  onChangeText,
  onComplete,
  autoFocus,
  ref,
  ...fieldProps
}: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, DIGIT_COUNT - 1);

  // The input has no maxLength, which would cut "123 456" before its space is removed.
  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    const isWholeCodeAppended = digits.length === value.length + DIGIT_COUNT;
    const code = isWholeCodeAppended
      ? digits.slice(value.length)
      : digits.slice(0, DIGIT_COUNT);
    onChangeText(code);
    if (code.length === DIGIT_COUNT && code !== value) {
      onComplete?.(code);
    }
  }

  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({length: DIGIT_COUNT}, (_, index) => (
            <View
              key={index}
              style={[
                inputFrameStyles.frame,
                styles.cell,
                isFocused && index === activeIndex && inputFrameStyles.focused,
                Boolean(fieldProps.error) && inputFrameStyles.invalid,
              ]}>
              <AppText variant="spokenLarge">{value[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={fieldProps.label}
          value={value}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          caretHidden
          selectionColor={colors.transparent}
          style={styles.input}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
    </Field>
  );
}
