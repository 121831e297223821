import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Glow} from '../../../components/Glow';
import {IconButton} from '../../../components/IconButton';
import {IconCircle} from '../../../components/IconCircle';
import {PopIn} from '../../../components/PopIn';
import {Text} from '../../../components/Text';
import {useMe} from '../../../hooks/session/useMe';
import {useDailyGrantStore} from '../../../store/dailyGrant';

export function DailyLikeBanner(): ReactElement | null {
  const {t} = useTranslation();
  const grantDate = useMe().data?.last_daily_grant_date;
  const {isBannerVisible, announceGrant, dismissBanner} = useDailyGrantStore();

  useEffect(() => {
    if (grantDate) {
      announceGrant(grantDate);
    }
  }, [grantDate, announceGrant]);

  if (!isBannerVisible) {
    return null;
  }
  return (
    <Card className="mt-1 flex-row items-center gap-3 py-3 pl-4 pr-1">
      <Glow tone="secondary" radius={90} />
      <PopIn delayMs={250}>
        <IconCircle icon="heart" tone="like" />
      </PopIn>
      <View role="status" className="flex-1">
        <Text weight="bold">{t('discovery.dailyLike.title')}</Text>
        <Text variant="caption" color="text-muted">
          {t('discovery.dailyLike.message')}
        </Text>
      </View>
      <IconButton
        icon="close"
        variant="plain"
        size={48}
        label={t('common.close')}
        onPress={dismissBanner}
        className="-ml-3"
      />
    </Card>
  );
}
