import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Text} from '../../../components/Text';
import type {LegalDocumentName} from '../../../hooks/legal/useLegalDocument';

interface LegalLinksProps {
  documents: LegalDocumentName[];
  className?: string;
}

export function LegalLinks({
  documents,
  className = '',
}: LegalLinksProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className={`flex-row flex-wrap gap-x-3 ${className}`}>
      {documents.map(document => (
        <Pressable
          key={document}
          role="link"
          onPress={() => navigation.navigate('Legal', {document})}
          className="min-h-11 min-w-11 items-center justify-center active:opacity-70">
          <Text variant="caption" color="text-muted" className="underline">
            {t(`auth.legal.${document}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
