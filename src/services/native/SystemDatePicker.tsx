import DateTimePicker from '@react-native-community/datetimepicker';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {
  useThemeColors,
  useThemeScheme,
} from '../../components/theme/ThemeProvider';
import {useLanguage} from '../../components/useLanguage';
import {getDateParts, type IsoDate} from '../../utils/dates';
import type {DatePickerProps} from '../appServices';

// The picker works in the device's time zone, so dates are converted by their
// calendar fields and never as instants.
function toDeviceDate(date: IsoDate): Date {
  const {year, month, day} = getDateParts(date);
  return new Date(year, month - 1, day, 12);
}

function toIsoDate(date: Date): IsoDate {
  const utcTime = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return new Date(utcTime).toISOString().slice(0, 10);
}

function getDateRange({minimumDate, maximumDate}: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? toDeviceDate(minimumDate) : undefined,
    maximumDate: maximumDate ? toDeviceDate(maximumDate) : undefined,
  };
}

function AndroidDialog(props: DatePickerProps): ReactElement {
  // The library reopens its dialog when a prop changes identity, so the props are fixed at mount.
  const [initialProps] = useState(props);
  return useMemo(
    () => (
      <DateTimePicker
        {...getDateRange(initialProps)}
        mode="date"
        value={toDeviceDate(initialProps.value)}
        onValueChange={(_event, date) => {
          initialProps.onClose();
          initialProps.onSelect(toIsoDate(date));
        }}
        onDismiss={initialProps.onClose}
      />
    ),
    [initialProps],
  );
}

function IosCalendar(props: DatePickerProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const scheme = useThemeScheme();
  const colors = useThemeColors();
  const [selectedDate, setSelectedDate] = useState(props.value);

  function confirmDate(): void {
    props.onSelect(selectedDate);
    props.onClose();
  }

  return (
    <>
      <View className="items-center">
        <DateTimePicker
          {...getDateRange(props)}
          mode="date"
          display="inline"
          locale={language}
          themeVariant={scheme}
          accentColor={colors['accent-text']}
          value={toDeviceDate(selectedDate)}
          onValueChange={(_event, date) => setSelectedDate(toIsoDate(date))}
        />
      </View>
      <Button label={t('common.done')} onPress={confirmDate} />
    </>
  );
}

export function SystemDatePicker(props: DatePickerProps): ReactElement | null {
  if (Platform.OS === 'android') {
    return props.isOpen ? <AndroidDialog {...props} /> : null;
  }
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <IosCalendar {...props} />
    </Sheet>
  );
}
