import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {useFeedStore} from '../../store/timeline';
import {MainTabHeader} from '../common/MainTabHeader';
import {ClubFilter} from './components/ClubFilter';
import {FeedList} from './components/FeedList';

export function TimelineScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clubId, lastCreatedPostId} = useFeedStore();

  function openComposer(): void {
    navigation.navigate('PostComposer', {clubId: clubId ?? undefined});
  }

  return (
    <Screen header={<MainTabHeader title={t('timeline.title')} />}>
      <ClubFilter
        clubId={clubId}
        onChange={selectedId => useFeedStore.setState({clubId: selectedId})}
      />
      <FeedList
        key={`${clubId}:${lastCreatedPostId}`}
        clubId={clubId}
        onCompose={openComposer}
      />
    </Screen>
  );
}
