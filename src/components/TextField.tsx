import {useState, type ReactElement, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';

import {CharacterCounter} from './CharacterCounter';
import {Field, type FieldProps} from './Field';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {useThemeColors, useThemeScheme} from './theme/ThemeProvider';
import {INPUT_TEXT_STYLE} from './theme/typography';

// `maxLength` is omitted because it breaks Japanese IME composition on iOS.
export interface TextFieldProps
  extends FieldProps,
    Omit<TextInputProps, 'maxLength' | 'secureTextEntry' | 'className'> {
  value: string;
  /** Shows a grapheme counter. Validation enforces the limit. */
  characterLimit?: number;
  isPassword?: boolean;
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  isPassword = false,
  icon,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const colors = useThemeColors();
  const scheme = useThemeScheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderClassName = isFocused ? 'border-inverse' : 'border-border';

  return (
    <Field
      label={label}
      error={error}
      hint={hint}
      accessory={
        characterLimit !== undefined && (
          <CharacterCounter text={inputProps.value} limit={characterLimit} />
        )
      }>
      <View
        className={`flex-row items-center gap-2 rounded-field border-[1.5px] bg-surface pl-4 ${
          isPassword ? 'pr-1' : 'pr-4'
        } ${error ? 'border-danger' : validBorderClassName}`}>
        {icon && <Icon name={icon} color="text-muted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={!isPassword}
          keyboardAppearance={scheme}
          placeholderTextColor={colors['text-muted']}
          maxFontSizeMultiplier={2}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 px-0 py-3 text-text ${
            inputProps.multiline ? 'min-h-32' : 'min-h-control'
          }`}
          style={[INPUT_TEXT_STYLE, style]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eyeSlash' : 'eye'}
            label={
              isRevealed
                ? t('components.hidePassword')
                : t('components.showPassword')
            }
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}
