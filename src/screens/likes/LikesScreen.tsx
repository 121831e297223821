import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {LikeDirection} from '../../hooks/likes/useLikeList';
import {useMe} from '../../hooks/session/useMe';
import type {TabParamList} from '../../utils/navigation';
import {MainTabHeader} from '../common/MainTabHeader';
import {LikeList} from './components/LikeList';

export function LikesScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Likes'>): ReactElement {
  const {t} = useTranslation();
  const {data: me} = useMe();
  const direction = route.params?.section ?? 'received';

  const header = (
    <MainTabHeader title={t('common.tabs.likes')}>
      <SegmentedControl<LikeDirection>
        options={[
          {
            value: 'received',
            label: t('likes.received.tab'),
            count: me?.pending_like_count,
          },
          {value: 'sent', label: t('likes.sent.tab')},
        ]}
        value={direction}
        onChange={section => navigation.setParams({section})}
      />
    </MainTabHeader>
  );

  return (
    <Screen header={header} hasOfflineBanner={false}>
      <OfflineBanner
        message={t('likes.offline')}
        className="mx-gutter mb-1 mt-2"
      />
      <LikeList key={direction} direction={direction} />
    </Screen>
  );
}
