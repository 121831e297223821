import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, G, LinearGradient, Path, Rect, Stop} from 'react-native-svg';

import {ARTWORK_COLORS as colors} from '../../constants/colors';
import {EnvelopeMotif, KeyMotif} from './accountMotifs';
import {
  CalendarMotif,
  CapsMotif,
  MailboxMotif,
  PaperPlaneMotif,
  PlacardMotif,
  ScoreboardMotif,
  TicketBoothMotif,
  TicketSearchMotif,
  TicketsMotif,
  UmbrellaMotif,
} from './gameMotifs';
import {
  BinocularsMotif,
  FlyingHeartMotif,
  GloveMotif,
  MegaphoneMotif,
  SeatsMotif,
  SpeechBubblesMotif,
  WalletMotif,
} from './socialMotifs';
import {
  BarrierMotif,
  BrokenBatMotif,
  LostBallMotif,
  PadlockMotif,
  RainCloudMotif,
  ShieldMotif,
} from './statusMotifs';

const MOTIFS = {
  noMatches: BinocularsMotif,
  noLikes: GloveMotif,
  noSentLikes: FlyingHeartMotif,
  noChats: SeatsMotif,
  noPlans: CalendarMotif,
  noGames: ScoreboardMotif,
  postponed: UmbrellaMotif,
  noAttendees: CapsMotif,
  noRecruitments: TicketsMotif,
  noMatchingRecruitments: TicketSearchMotif,
  noOwnRecruitments: PlacardMotif,
  noApplications: PaperPlaneMotif,
  noApplicants: MailboxMotif,
  storeUnavailable: TicketBoothMotif,
  noPosts: MegaphoneMotif,
  noComments: SpeechBubblesMotif,
  noBlockedUsers: ShieldMotif,
  wallet: WalletMotif,
  lockedSearch: PadlockMotif,
  notFound: LostBallMotif,
  error: BrokenBatMotif,
  offline: RainCloudMotif,
  suspended: BarrierMotif,
  mail: EnvelopeMotif,
  key: KeyMotif,
};

export type IllustrationName = keyof typeof MOTIFS;

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
}

/** A motif in front of the night ballpark, on a round 160 x 160 canvas. */
export function Illustration({
  name,
  size = 176,
}: IllustrationProps): ReactElement {
  const skyId = useId();
  const Motif = MOTIFS[name];

  return (
    <View
      aria-hidden
      className="rounded-full bg-surface-muted p-1.5"
      style={{width: size, height: size}}>
      <View className="flex-1 overflow-hidden rounded-full">
        <Svg width="100%" height="100%" viewBox="0 0 160 160">
          <Defs>
            <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.navy} />
              <Stop offset={0.5} stopColor={colors.indigo} />
              <Stop offset={0.82} stopColor={colors.sunset} />
            </LinearGradient>
          </Defs>
          <Rect width={160} height={160} fill={`url(#${skyId})`} />
          <Path
            d="M52 24h.1M84 14h.1M112 26h.1M22 62h.1M142 76h.1M30 40h.1"
            stroke={colors.white}
            strokeWidth={2.4}
            strokeLinecap="round"
            opacity={0.7}
          />
          <Path d="M0 120q80-14 160 0v40H0z" fill={colors.grass} />
          <Path
            d="M0 134q80-16 160 0v12q-80-16-160 0z"
            fill={colors.grassLight}
          />
          <G
            fill="none"
            stroke={colors.night}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round">
            <Motif />
          </G>
        </Svg>
      </View>
    </View>
  );
}
