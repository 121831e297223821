import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ClubBadge} from '../../../components/ClubBadge';
import {useClub} from '../../../components/ClubsContext';
import {ListRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';
import {Text} from '../../../components/Text';
import type {UserDetail} from '../../../hooks/discovery/useUserDetail';

export function FavouritesSection({user}: {user: UserDetail}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const club = useClub(user.club_id);
  const playerName = user.favourite_player;

  return (
    <View className="gap-3">
      <Text role="heading" variant="heading">
        {t('discovery.detail.favourites')}
      </Text>
      <ListSection>
        <ListRow
          leading={<ClubBadge clubId={club.id} size={40} />}
          title={club.name}
          description={t('discovery.detail.favouriteClub')}
        />
        {playerName !== '' && (
          <ListRow
            icon="star"
            tone="accent"
            title={playerName}
            description={t('discovery.detail.favouritePlayer')}
            value={t('discovery.detail.seeFans')}
            onPress={() =>
              navigation.dispatch(StackActions.push('PlayerFans', {playerName}))
            }
          />
        )}
      </ListSection>
    </View>
  );
}
