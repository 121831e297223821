import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useClub} from './ClubsContext';
import {applyOpacity} from './theme/applyOpacity';

/** A vertical gradient of the club's colour that fills its parent. */
export function ClubTint({clubId}: {clubId: number}): ReactElement {
  const {fill} = useClub(clubId).colors;

  return (
    <LinearGradient
      colors={[applyOpacity(fill, 0.24), applyOpacity(fill, 0.02)]}
      style={StyleSheet.absoluteFill}
    />
  );
}
