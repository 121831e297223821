import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Checkbox} from '../../../components/Checkbox';
import {useErrorText} from '../../../components/useErrorText';
import {LegalLinks} from '../../common/LegalLinks';

interface ConsentFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, boolean>;
}

/** The 18-or-over confirmation, with the terms that it accepts. */
export function ConsentField<Values extends FieldValues>({
  control,
  name,
}: ConsentFieldProps<Values>): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const error = useErrorText(fieldState.error);

  return (
    <Card className="px-4 pb-1 pt-2">
      <Checkbox
        label={t('auth.adultConfirmation')}
        isChecked={field.value}
        onChange={field.onChange}
        error={error}
      />
      <LegalLinks className="pl-10" />
    </Card>
  );
}
