import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {CountBadge} from '../../../components/CountBadge';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useOpenApplicationCount} from '../../../hooks/recruitments/useRecruitments';

export function OwnRecruitmentsRow(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const applicationCount = useOpenApplicationCount();

  return (
    <Card
      onPress={() => navigation.navigate('MyRecruitments')}
      className="mb-1 min-h-12 flex-row items-center gap-2 px-4 py-2">
      <Icon name="userTick" size={20} color="accent-text" />
      <Text variant="label" className="flex-1">
        {t('recruitments.mine.title')}
      </Text>
      <CountBadge count={applicationCount} />
      <Icon name="forward" size={16} color="text-muted" />
    </Card>
  );
}

/** Leads the filter chips. It shows no label, so that they stay in view. */
export function OwnRecruitmentsChip(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const applicationCount = useOpenApplicationCount();

  return (
    <>
      <View>
        <Chip
          icon="userTick"
          label={t('recruitments.mine.title')}
          isLabelHidden
          onPress={() => navigation.navigate('MyRecruitments')}
        />
        <View aria-hidden pointerEvents="none" className="absolute -right-1">
          <CountBadge count={applicationCount} />
        </View>
      </View>
      <View className="h-6 w-px bg-border" />
    </>
  );
}
