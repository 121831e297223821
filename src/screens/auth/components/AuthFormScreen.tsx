import type {ReactElement, ReactNode} from 'react';
import {Button} from '../../../components/Button';
import {FormScreen} from '../../../components/FormScreen';
import {StackHeader} from '../../../components/StackHeader';
import type {FormSubmit} from '../../../hooks/useFormSubmit';
import {FormErrorNotice} from '../../shared/FormErrorNotice';
import {FormHeading} from '../../shared/FormHeading';

interface AuthFormScreenProps {
  title: string;
  description: string;
  submitLabel: string;
  submission: FormSubmit;
  /** Replaces the generic notice for `submission.formError`. */
  errorNotice?: ReactNode;
  children: ReactNode;
}

export function AuthFormScreen({
  title,
  description,
  submitLabel,
  submission,
  errorNotice,
  children,
}: AuthFormScreenProps): ReactElement {
  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <>
          {errorNotice || <FormErrorNotice error={submission.formError} />}
          <Button
            label={submitLabel}
            isPending={submission.isPending}
            onPress={submission.submitForm}
          />
        </>
      }>
      <FormHeading title={title} description={description} />
      {children}
    </FormScreen>
  );
}
