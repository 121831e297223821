import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';

import {countGraphemes} from '../utils/text';
import {CharacterCounter} from './CharacterCounter';
import {FieldError} from './Field';
import {IconButton} from './IconButton';
import {useThemeColors, useThemeScheme} from './theme/ThemeProvider';
import {INPUT_TEXT_STYLE} from './theme/typography';

interface ComposerBarProps {
  value: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  /** Also the input's accessibility label. */
  placeholder: string;
  characterLimit: number;
  isPending?: boolean;
  isDisabled?: boolean;
  error?: string;
  /** Shown above the input. */
  children?: ReactNode;
}

/** The fraction of `characterLimit` from which the counter is shown. */
const COUNTER_THRESHOLD = 0.8;

export function ComposerBar({
  value,
  onChangeText,
  onSend,
  placeholder,
  characterLimit,
  isPending,
  isDisabled = false,
  error,
  children,
}: ComposerBarProps): ReactElement {
  const {t} = useTranslation();
  const colors = useThemeColors();
  const scheme = useThemeScheme();
  const count = countGraphemes(value);

  return (
    <View className="gap-2">
      {children}
      {error ? <FieldError message={error} /> : null}
      {count >= characterLimit * COUNTER_THRESHOLD && (
        <View className="items-end px-1">
          <CharacterCounter text={value} limit={characterLimit} />
        </View>
      )}
      <View className="flex-row items-end gap-2">
        <View className="min-h-control flex-1 justify-center rounded-[26px] border border-border bg-surface px-4 py-2">
          <TextInput
            multiline
            aria-label={placeholder}
            placeholder={placeholder}
            placeholderTextColor={colors['text-muted']}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={2}
            value={value}
            onChangeText={onChangeText}
            className="max-h-32 p-0 text-text"
            style={INPUT_TEXT_STYLE}
          />
        </View>
        <IconButton
          icon="send"
          variant="inverse"
          size={52}
          label={t('common.send')}
          isPending={isPending}
          isDisabled={isDisabled || count === 0 || count > characterLimit}
          onPress={onSend}
        />
      </View>
    </View>
  );
}
