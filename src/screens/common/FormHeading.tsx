import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/Text';

interface FormHeadingProps {
  title: string;
  description?: string;
}

export function FormHeading({
  title,
  description,
}: FormHeadingProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text role="heading" variant="display">
        {title}
      </Text>
      {description !== undefined && (
        <Text color="text-muted">{description}</Text>
      )}
    </View>
  );
}
