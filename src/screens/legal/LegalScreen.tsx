import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Illustration,
  type IllustrationName,
} from '../../components/artwork/Illustration';
import {Card} from '../../components/Card';
import {LoadFallback} from '../../components/LoadFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Skeleton, SkeletonGroup} from '../../components/Skeleton';
import {StackHeader} from '../../components/StackHeader';
import {Text} from '../../components/Text';
import {
  useLegalDocument,
  type LegalDocumentName,
} from '../../hooks/legal/useLegalDocument';
import type {Schemas} from '../../services/api/types';
import type {ScreenProps} from '../../utils/navigation';
import {ContactButton} from './components/ContactButton';

const ILLUSTRATIONS: Partial<Record<LegalDocumentName, IllustrationName>> = {
  safety: 'noBlockedUsers',
  contact: 'mail',
};

const EMAIL_PATTERN = /[\w.+-]+@[\w-]+(\.[\w-]+)+/;

/** A signed-out user has no other source for the operator's address. */
function findEmail({sections}: Schemas['LegalDocument']): string | undefined {
  const text = sections.flatMap(section => section.paragraphs).join(' ');
  return EMAIL_PATTERN.exec(text)?.[0];
}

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
  const {document} = route.params;
  const query = useLegalDocument(document);
  const title = query.data?.title ?? t(`auth.legal.${document}`);
  const illustration = ILLUSTRATIONS[document];
  const contactEmail =
    document === 'contact' && query.data && findEmail(query.data);

  return (
    <ScrollScreen
      header={<StackHeader title={title} />}
      footer={contactEmail && <ContactButton email={contactEmail} />}>
      {query.data === undefined ? (
        <LoadFallback query={query} skeleton={<LegalSkeleton />} />
      ) : (
        // Focusable, so that a keyboard can scroll text that has no control.
        <View tabIndex={0} className="gap-4">
          {illustration && (
            <View className="items-center">
              <Illustration name={illustration} size={128} />
            </View>
          )}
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
