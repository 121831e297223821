import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Notice} from '../../../components/Notice';
import {Sheet, type SheetProps} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useMe} from '../../../hooks/session/useMe';

interface LowBalanceSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** The action that the server refused. */
  action: 'like' | 'message';
  cost: number;
}

export function LowBalanceSheet({
  action,
  cost,
  isOpen,
  onClose,
}: LowBalanceSheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: me} = useMe();
  const isMember = me?.membership.has_paid_entitlement;
  // The refusal proves a shortfall even while the cached balance is being refetched.
  const missingCount = Math.max(1, cost - (me?.like_balance ?? 0));
  const title = t('wallet.lowBalance.title', {count: missingCount});

  function openMembership(): void {
    onClose();
    navigation.navigate('Membership');
  }

  return (
    <Sheet
      title={title}
      isTitleHidden
      glow="like"
      isOpen={isOpen}
      onClose={onClose}>
      <View className="items-center gap-3 pb-2 pt-3">
        <View className="flex-row gap-1.5">
          {Array.from({length: cost}, (_, index) => (
            <Icon
              key={index}
              name="heart"
              size={46}
              color="like"
              variant={index < cost - missingCount ? 'Bold' : 'Linear'}
            />
          ))}
        </View>
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text color="text-muted" className="text-center">
          {t(`wallet.lowBalance.${action}.explanation`, {cost})}
        </Text>
      </View>
      {!isMember && (
        <>
          <Notice
            tone="premium"
            icon="crown"
            title={t(`wallet.lowBalance.${action}.offerTitle`)}
            message={t(`wallet.lowBalance.${action}.offerMessage`)}
          />
          <Button
            variant="inverse"
            label={t('wallet.viewMembership')}
            onPress={openMembership}
            className="mt-1"
          />
        </>
      )}
      <Button
        variant="muted"
        label={isMember ? t('common.close') : t('components.later')}
        onPress={onClose}
      />
    </Sheet>
  );
}
