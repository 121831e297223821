import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/Text';

/** Shown above a submit button, because the invalid field may be scrolled out of view. */
export function InvalidFieldsHint(): ReactElement {
  const {t} = useTranslation();
  return (
    <Text variant="label" color="danger" className="text-center">
      {t('errors.invalidFields')}
    </Text>
  );
}
