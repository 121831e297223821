import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {Button} from '../../../components/Button';
import {FormScreen} from '../../../components/FormScreen';
import {IconCircle} from '../../../components/IconCircle';
import {StackHeader} from '../../../components/StackHeader';
import type {IconName} from '../../../constants/icons';
import type {FormSubmit} from '../../../hooks/useFormSubmit';
import {FormErrorNotice} from '../../common/FormErrorNotice';
import {FormHeading} from '../../common/FormHeading';
import {InvalidFieldsHint} from '../../common/InvalidFieldsHint';

const MIN_HEIGHT_FOR_ICON = 700;

interface AuthFormScreenProps {
  /** Shown above `title` on a form that is short enough to have room for it. */
  icon?: IconName;
  title: string;
  description: string;
  submitLabel: string;
  submission: FormSubmit;
  /** Replaces the generic notice for `submission.formError`. */
  errorNotice?: ReactNode;
  children: ReactNode;
}

export function AuthFormScreen({
  icon,
  title,
  description,
  submitLabel,
  submission,
  errorNotice,
  children,
}: AuthFormScreenProps): ReactElement {
  const {height} = useWindowDimensions();
  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <>
          {submission.hasFieldError && <InvalidFieldsHint />}
          {errorNotice || <FormErrorNotice error={submission.formError} />}
          <Button
            label={submitLabel}
            isPending={submission.isPending}
            onPress={submission.submitForm}
          />
        </>
      }>
      {icon && height >= MIN_HEIGHT_FOR_ICON && (
        <IconCircle icon={icon} tone="accent" size={64} />
      )}
      <FormHeading title={title} description={description} />
      {children}
    </FormScreen>
  );
}
