import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Glow} from '../../../components/Glow';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useWindowClass} from '../../../components/useWindowClass';
import {invalidateRoots} from '../../../hooks/queryKeys';
import {useMe} from '../../../hooks/session/useMe';

export function BalanceCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: me} = useMe();
  const {isShort} = useWindowClass();
  const isMember = me?.membership.has_paid_entitlement;

  // The history is fetched on mount, and a cached balance could disagree with it.
  useFocusEffect(
    useCallback(() => {
      void invalidateRoots('me');
    }, []),
  );

  return (
    <Card
      className={`items-center gap-1 ${isShort ? 'px-4 pb-4 pt-1.5' : 'p-5'}`}>
      <Glow tone="secondary" origin="bottomLeft" radius={65} />
      <Glow tone="like" origin="bottomRight" radius={65} />
      <View
        className={`items-center ${
          isShort ? 'flex-row flex-wrap justify-center gap-x-3' : 'gap-1'
        }`}>
        <Text variant="label" color="text-muted">
          {t('wallet.balance')}
        </Text>
        <View className="flex-row items-center gap-2">
          <Icon name="heart" size={42} color="like" />
          <Text
            variant="hero"
            maxFontSizeMultiplier={1.3}
            testID="wallet-balance">
            {me?.like_balance}
          </Text>
        </View>
      </View>
      <Text variant="caption" className="text-center">
        {t('wallet.nextBonus')}
      </Text>
      <Button
        variant="inverse"
        size="small"
        icon="crown"
        label={
          isMember ? t('wallet.viewMembership') : t('wallet.getMonthlyLikes')
        }
        onPress={() => navigation.navigate('Membership')}
        className={isShort ? 'mt-1.5' : 'mt-3'}
      />
    </Card>
  );
}
