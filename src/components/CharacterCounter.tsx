import type {ReactElement} from 'react';

import {countGraphemes} from '../utils/text';
import {Text} from './Text';

interface CharacterCounterProps {
  text: string;
  limit: number;
}

export function CharacterCounter({
  text,
  limit,
}: CharacterCounterProps): ReactElement {
  const count = countGraphemes(text);

  return (
    <Text
      variant="caption"
      color={count > limit ? 'danger' : 'text-muted'}
      weight={count > limit ? 'bold' : 'regular'}>
      {`${count} / ${limit}`}
    </Text>
  );
}
