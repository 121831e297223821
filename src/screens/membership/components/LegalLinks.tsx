import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../../components/Button';

const DOCUMENTS = ['terms', 'privacy'] as const;

/** `children` precede the links in the same row. */
export function LegalLinks({children}: {children?: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="-mx-gutter -my-1 flex-row flex-wrap justify-center">
      {children}
      {DOCUMENTS.map(document => (
        <Button
          key={document}
          variant="text"
          size="small"
          label={t(`membership.${document}`)}
          onPress={() => navigation.navigate('Legal', {document})}
        />
      ))}
    </View>
  );
}
