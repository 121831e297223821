import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {CountBadge} from '../../../components/CountBadge';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';

export function OwnRecruitmentsLink({
  variant,
  applicationCount,
}: {
  variant: 'row' | 'chip';
  applicationCount: number;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const badge = <CountBadge count={applicationCount} />;
  const label = t('recruitments.mine.title');

  function openOwnRecruitments(): void {
    navigation.navigate('MyRecruitments');
  }

  return variant === 'chip' ? (
    <Chip
      icon="userTick"
      label={label}
      trailing={badge}
      onPress={openOwnRecruitments}
    />
  ) : (
    <Card
      onPress={openOwnRecruitments}
      className="mb-1 min-h-12 flex-row items-center gap-2 px-4 py-2">
      <Icon name="userTick" size={20} color="accent-text" />
      <Text variant="label" className="flex-1">
        {label}
      </Text>
      {badge}
      <Icon name="forward" size={16} color="text-muted" />
    </Card>
  );
}
