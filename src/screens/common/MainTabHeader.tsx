import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {TabHeader} from '../../components/TabHeader';
import {useMe} from '../../hooks/session/useMe';
import {usePhotoUser} from '../../hooks/session/usePhotoUser';

interface MainTabHeaderProps {
  title: string;
  children?: ReactNode;
}

/** The header of each tab, with the signed-in user's balance and avatar. */
export function MainTabHeader({
  title,
  children,
}: MainTabHeaderProps): ReactElement | null {
  const navigation = useNavigation();
  const {data: me} = useMe();
  const user = usePhotoUser();

  if (me === undefined || user === null) {
    return null;
  }
  return (
    <TabHeader
      title={title}
      likeBalance={me.like_balance}
      user={user}
      onPressBalance={() => navigation.navigate('Wallet')}
      onPressAvatar={() => navigation.navigate('Account')}>
      {children}
    </TabHeader>
  );
}
