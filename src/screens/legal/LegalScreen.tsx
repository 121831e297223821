import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {LoadFallback} from '../../components/LoadFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Skeleton, SkeletonGroup} from '../../components/Skeleton';
import {StackHeader} from '../../components/StackHeader';
import {Text} from '../../components/Text';
import {useLegalDocument} from '../../hooks/legal/useLegalDocument';
import type {ScreenProps} from '../../utils/navigation';

function LegalSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View className="gap-4">
        {[0, 1, 2].map(index => (
          <Card key={index} className="gap-3 p-5">
            <Skeleton className="h-5 w-1/2 rounded-full" />
            <Skeleton className="h-24 rounded-field" />
          </Card>
        ))}
      </View>
    </SkeletonGroup>
  );
}

export function LegalScreen({route}: ScreenProps<'Legal'>): ReactElement {
  const {t} = useTranslation();
  const query = useLegalDocument(route.params.document);
  const title = query.data?.title ?? t(`auth.legal.${route.params.document}`);

  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      {query.data === undefined ? (
        <LoadFallback query={query} skeleton={<LegalSkeleton />} />
      ) : (
        // Focusable, so that a keyboard can scroll text that has no control.
        <View tabIndex={0} className="gap-4">
          {query.data.sections.map(section => (
            <Card key={section.heading} className="gap-2 p-5">
              <Text role="heading" variant="heading">
                {section.heading}
              </Text>
              {section.paragraphs.map(paragraph => (
                <Text key={paragraph} selectable color="text-muted">
                  {paragraph}
                </Text>
              ))}
            </Card>
          ))}
        </View>
      )}
    </ScrollScreen>
  );
}
