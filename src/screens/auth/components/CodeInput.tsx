import {useState, type ReactElement, type Ref} from 'react';
import {TextInput, View} from 'react-native';
import {Text} from '../../../components/Text';
import {useThemeScheme} from '../../../components/theme/ThemeProvider';
import {COMPACT_FONT_SCALE} from '../../../components/theme/typography';
import {CODE_LENGTH, extractCodeDigits} from '../../../validation/auth';

interface CodeInputProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  onBlur: () => void;
  error?: string;
  ref?: Ref<TextInput>;
}

/** One cell per digit. The cells cover a single input, which receives touches, pasting and autofill. */
export function CodeInput({
  label,
  value,
  onChange,
  onBlur,
  error,
  ref,
}: CodeInputProps): ReactElement {
  const scheme = useThemeScheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;
  const idleBorderClassName = error ? 'border-danger' : 'border-border';

  return (
    <View>
      <TextInput
        ref={ref}
        aria-label={label}
        accessibilityHint={error}
        value={value}
        onChangeText={text => onChange(extractCodeDigits(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        keyboardType="number-pad"
        keyboardAppearance={scheme}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        className="absolute inset-0 text-text"
      />
      <View
        aria-hidden
        pointerEvents="none"
        className="flex-row gap-2 bg-background">
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            className={`h-14 flex-1 items-center justify-center rounded-xl border-[1.5px] bg-surface ${
              index === activeIndex ? 'border-inverse' : idleBorderClassName
            }`}>
            <Text variant="display" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
