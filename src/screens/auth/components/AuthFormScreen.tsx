import type {ReactElement, ReactNode} from 'react';
import {
  Illustration,
  type IllustrationName,
} from '../../../components/artwork/Illustration';
import {Button} from '../../../components/Button';
import {FormScreen} from '../../../components/FormScreen';
import {StackHeader} from '../../../components/StackHeader';
import {useWindowClass} from '../../../components/useWindowClass';
import type {FormSubmit} from '../../../hooks/useFormSubmit';
import {FormErrorNotice} from '../../common/FormErrorNotice';
import {FormHeading} from '../../common/FormHeading';
import {InvalidFieldsHint} from '../../common/InvalidFieldsHint';

interface AuthFormScreenProps {
  /** Shown above `title` unless the window is short. */
  illustration: IllustrationName;
  title: string;
  description: string;
  submitLabel: string;
  submission: FormSubmit;
  /** Replaces the generic notice for `submission.formError`. */
  errorNotice?: ReactNode;
  children: ReactNode;
}

export function AuthFormScreen({
  illustration,
  title,
  description,
  submitLabel,
  submission,
  errorNotice,
  children,
}: AuthFormScreenProps): ReactElement {
  const {isShort} = useWindowClass();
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
      {!isShort && <Illustration name={illustration} size={96} />}
      <FormHeading title={title} description={description} />
      {children}
    </FormScreen>
  );
}
