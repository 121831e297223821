import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {Card} from './Card';
import {Text} from './Text';

interface ListSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** Groups rows in a card with a separator between them. */
export function ListSection({
  title,
  footnote,
  children,
}: ListSectionProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text
          role="heading"
          variant="label"
          color="text-muted"
          className="px-1">
          {title}
        </Text>
      )}
      <Card className="px-4">
        {Children.map(Children.toArray(children), (row, index) => (
          <View className={index > 0 ? 'border-t border-border' : ''}>
            {row}
          </View>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" color="text-muted" className="px-1">
          {footnote}
        </Text>
      )}
    </View>
  );
}
