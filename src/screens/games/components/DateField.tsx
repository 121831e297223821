import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PickerField} from '../../../components/PickerField';
import {useServices} from '../../../services/appServices';
import {formatFullDate, getJstToday, type IsoDate} from '../../../utils/dates';
import {getLastSelectableDate} from '../../../validation/game';

interface DateFieldProps {
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  error?: string;
}

export function DateField({
  value,
  onChange,
  error,
}: DateFieldProps): ReactElement {
  const {t} = useTranslation();
  const {DatePicker} = useServices();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        label={t('games.picker.date')}
        icon="calendar"
        valueLabel={formatFullDate(value, t)}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <DatePicker
        isOpen={isOpen}
        title={t('games.picker.date')}
        value={value}
        minimumDate={getJstToday()}
        maximumDate={getLastSelectableDate()}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
