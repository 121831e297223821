import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import type {Schemas} from '../../../services/api/types';

interface LegalSectionProps {
  section: Schemas['LegalSection'];
  /** Shown before the heading. */
  sectionNumber?: number;
}

export function LegalSection({
  section,
  sectionNumber,
}: LegalSectionProps): ReactElement {
  return (
    <View className="gap-2 py-4">
      <View className="flex-row items-center gap-2.5">
        {sectionNumber !== undefined && (
          <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-accent-soft px-2">
            <Text variant="label" weight="bold" color="accent-text">
              {sectionNumber}
            </Text>
          </View>
        )}
        <Text role="heading" variant="heading" className="flex-1">
          {section.heading}
        </Text>
      </View>
      {section.paragraphs.map(paragraph => (
        <Text key={paragraph} selectable color="text-muted">
          {paragraph}
        </Text>
      ))}
    </View>
  );
}
