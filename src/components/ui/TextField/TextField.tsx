import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';

import {colors, getMaxFontScale} from '../../../theme';
import {type BaseFieldProps, Field, inputFrameStyles} from '../Field';
import {CharacterCounter} from './CharacterCounter';
import {getMultilineStyle, styles} from './styles';

interface TextFieldProps
  extends BaseFieldProps, Omit<TextInputProps, 'style' | 'maxLength'> {
  value: string;
  /** Shows a counter. Longer text is kept, for the schema to refuse. */
  maxCharacters?: number;
  /** With `multiline`, the input grows from `minLines` to `maxLines`, then scrolls. */
  minLines?: number;
  maxLines?: number;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  maxCharacters,
  minLines = 4,
  maxLines = 8,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const counter = maxCharacters !== undefined && (
    <CharacterCounter text={inputProps.value} maxCharacters={maxCharacters} />
  );
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      counter={counter}
      style={style}>
      <View
        style={[
          inputFrameStyles.frame,
          isFocused && inputFrameStyles.focused,
          Boolean(error) && inputFrameStyles.invalid,
        ]}>
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={getMaxFontScale('bodyLarge')}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.selection}
          cursorColor={colors.accent}
          style={[
            styles.input,
            inputProps.multiline && getMultilineStyle(minLines, maxLines),
            Boolean(trailing) && styles.inputBeforeTrailing,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}
