import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useWindowClass} from '../../../components/useWindowClass';
import {MemberLabel} from './MemberLabel';

const BENEFITS = [
  {name: 'likes', icon: 'heart'},
  {name: 'messages', icon: 'mail'},
  {name: 'search', icon: 'search'},
] as const;

export function BenefitsCard({isMember}: {isMember: boolean}): ReactElement {
  const {t} = useTranslation();
  // In a short window, the full card would push the plans out of view.
  const {isShort: isCompact, isNarrow} = useWindowClass();

  return (
    <Card
      glow={isMember ? undefined : 'premium'}
      className={isCompact ? 'gap-1 px-4 py-3' : 'gap-3 p-5'}>
      {!isMember && !isCompact && <MemberLabel />}
      <Text
        role="heading"
        variant={isMember || isCompact ? 'heading' : 'title'}>
        {t(
          isMember
            ? 'membership.benefits.memberTitle'
            : 'membership.benefits.title',
        )}
      </Text>
      {BENEFITS.map(({name, icon}) => (
        <View key={name} className="flex-row items-center gap-2.5">
          <Icon name={icon} variant="Bold" size={18} color="premium" />
          <Text
            variant={isNarrow ? 'label' : 'body'}
            weight="regular"
            className="flex-1">
            {t(`membership.benefits.${name}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
