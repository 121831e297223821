import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TextLink} from '../../components/TextLink';
import type {LegalDocumentName} from '../../hooks/legal/useLegalDocument';

interface LegalLinksProps {
  documents?: LegalDocumentName[];
  className?: string;
  /** `TextLink` elements that precede the documents in the same row. */
  children?: ReactNode;
}

export function LegalLinks({
  documents = ['terms', 'privacy'],
  className = 'justify-center',
  children,
}: LegalLinksProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className={`flex-row flex-wrap gap-x-3 ${className}`}>
      {children}
      {documents.map(document => (
        <TextLink
          key={document}
          label={t(`auth.legal.${document}`)}
          onPress={() => navigation.navigate('Legal', {document})}
        />
      ))}
    </View>
  );
}
