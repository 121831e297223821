import type {ReactElement} from 'react';
import {Text} from '../../../components/Text';

export function SectionHeading({title}: {title: string}): ReactElement {
  return (
    <Text role="heading" variant="heading" className="px-1 pt-2">
      {title}
    </Text>
  );
}
