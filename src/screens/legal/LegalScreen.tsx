import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {IllustrationName} from '../../components/artwork/Illustration';
import {Button} from '../../components/Button';
import {ListSection} from '../../components/ListSection';
import {LoadFallback} from '../../components/LoadFallback';
import {ScreenIntro} from '../../components/ScreenIntro';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Skeleton, SkeletonGroup} from '../../components/Skeleton';
import {StackHeader} from '../../components/StackHeader';
import {
  useLegalDocument,
  type LegalDocumentName,
} from '../../hooks/legal/useLegalDocument';
import type {Schemas} from '../../services/api/types';
import type {ScreenProps} from '../../utils/navigation';
import {ContactButton} from './components/ContactButton';
import {LegalSection} from './components/LegalSection';

const ILLUSTRATIONS: Record<LegalDocumentName, IllustrationName> = {
  terms: 'noChats',
  privacy: 'key',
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
      <ListSection>
        {[0, 1, 2].map(index => (
          <View key={index} className="gap-3 py-4">
            <Skeleton className="h-5 w-1/2 rounded-full" />
            <Skeleton className="h-24 rounded-field" />
          </View>
        ))}
      </ListSection>
    </SkeletonGroup>
  );
}

export function LegalScreen({
  route,
  navigation,
}: ScreenProps<'Legal'>): ReactElement {
  const {t} = useTranslation();
  const {document} = route.params;
  const query = useLegalDocument(document);
  const title = query.data?.title ?? t(`auth.legal.${document}`);
  const isContactPage = document === 'contact';
  const contactEmail = isContactPage && query.data && findEmail(query.data);

  return (
    <ScrollScreen
      header={<StackHeader title={title} />}
      footer={contactEmail && <ContactButton email={contactEmail} />}>
      {query.data === undefined ? (
        <LoadFallback query={query} skeleton={<LegalSkeleton />} />
      ) : (
        // Focusable, so that a keyboard can scroll text that has no control.
        <View tabIndex={0} className="gap-4">
          <ScreenIntro
            illustration={ILLUSTRATIONS[document]}
            title={t(`auth.legalIntro.${document}Title`)}
            message={t(`auth.legalIntro.${document}Message`)}
          />
          <ListSection>
            {query.data.sections.map((section, index) => (
              <LegalSection
                key={section.heading}
                section={section}
                sectionNumber={isContactPage ? undefined : index + 1}
              />
            ))}
          </ListSection>
          {!isContactPage && (
            <Button
              variant="muted"
              icon="help"
              label={t('auth.contact.ask')}
              onPress={() => navigation.push('Legal', {document: 'contact'})}
            />
          )}
        </View>
      )}
    </ScrollScreen>
  );
}
