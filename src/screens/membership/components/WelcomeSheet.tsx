import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {LIKES_PER_MONTH} from '../../../services/billing/plans';
import {playSuccessHaptic} from '../../../services/haptics';
import {LikeBurst} from './LikeBurst';

interface WelcomeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  likeBalance: number;
}

export function WelcomeSheet({
  isOpen,
  onClose,
  likeBalance,
}: WelcomeSheetProps): ReactElement {
  const {t} = useTranslation();

  useEffect(() => {
    if (isOpen) {
      playSuccessHaptic();
    }
  }, [isOpen]);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('membership.welcome.title')}
      isTitleHidden
      glow="premium">
      <LikeBurst count={LIKES_PER_MONTH} />
      <View className="items-center gap-2 pb-3">
        <Text role="heading" variant="title" className="text-center">
          {t('membership.welcome.title')}
        </Text>
        <Text color="text-muted" className="text-center">
          {t('membership.welcome.message', {likeCount: LIKES_PER_MONTH})}
        </Text>
        <View>
          <Tag
            tone="like"
            icon="heart"
            label={t('components.likeBalance', {count: likeBalance})}
          />
        </View>
      </View>
      <Button label={t('membership.welcome.action')} onPress={onClose} />
    </Sheet>
  );
}
