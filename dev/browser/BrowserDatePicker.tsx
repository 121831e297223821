import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../src/components/Button';
import {Sheet} from '../../src/components/Sheet';
import {
  useThemeColors,
  useThemeScheme,
} from '../../src/components/theme/ThemeProvider';
import type {DatePickerProps} from '../../src/services/appServices';

function DateInput(props: DatePickerProps): ReactElement {
  const {t} = useTranslation();
  const colors = useThemeColors();
  const colorScheme = useThemeScheme();
  const [date, setDate] = useState(props.value);
  const [isValid, setIsValid] = useState(true);
  const style = {
    colorScheme,
    color: colors.text,
    background: colors['surface-muted'],
    font: '600 18px Poppins',
    padding: 16,
    border: 0,
    borderRadius: 18,
  };

  function confirmDate(): void {
    props.onSelect(date);
    props.onClose();
  }

  return (
    <>
      <input
        type="date"
        required
        aria-label={props.title}
        data-testid="date-picker"
        min={props.minimumDate}
        max={props.maximumDate}
        value={date}
        onChange={({target}) => {
          setDate(target.value);
          setIsValid(target.validity.valid);
        }}
        style={style}
      />
      <Button
        label={t('common.done')}
        isDisabled={!isValid}
        onPress={confirmDate}
        testID="date-picker-confirm"
      />
    </>
  );
}

/** The browser's date input, in place of the system picker. */
export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <DateInput {...props} />
    </Sheet>
  );
}
