import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';

export function MemberLabel(): ReactElement {
  const {t} = useTranslation();

  return (
    <View className="flex-row items-center gap-2">
      <Icon name="crown" size={26} color="premium" />
      <Text variant="label" color="premium" className="shrink">
        {t('membership.memberLabel')}
      </Text>
    </View>
  );
}
