import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {CharacterCounter} from '../../../components/CharacterCounter';
import {FieldError} from '../../../components/Field';
import {
  useThemeColors,
  useThemeScheme,
} from '../../../components/theme/ThemeProvider';
import {INPUT_TEXT_STYLE} from '../../../components/theme/typography';
import {useErrorText} from '../../../components/useErrorText';
import {MAX_POST_LENGTH, type PostValues} from '../../../validation/timeline';

interface PostBodyInputProps {
  control: Control<PostValues>;
  isReadOnly: boolean;
}

export function PostBodyInput({
  control,
  isReadOnly,
}: PostBodyInputProps): ReactElement {
  const {t} = useTranslation();
  const colors = useThemeColors();
  const scheme = useThemeScheme();
  const {field, fieldState} = useController({control, name: 'body'});
  const error = useErrorText(fieldState.error, MAX_POST_LENGTH);

  return (
    <View className="gap-1">
      <TextInput
        ref={field.ref}
        multiline
        autoFocus
        readOnly={isReadOnly}
        aria-label={t('timeline.composer.bodyLabel')}
        accessibilityHint={error}
        placeholder={t('timeline.composer.placeholder')}
        placeholderTextColor={colors['text-muted']}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        textAlignVertical="top"
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        className="min-h-24 p-0 text-text"
        style={INPUT_TEXT_STYLE}
      />
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          {error ? <FieldError message={error} /> : null}
        </View>
        <CharacterCounter text={field.value} limit={MAX_POST_LENGTH} />
      </View>
    </View>
  );
}
