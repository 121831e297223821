import type {AttendeeSource} from '../../hooks/games/useAttendees';
import {AttendeesScreen} from '../../screens/games/AttendeesScreen';
import {GameScreen} from '../../screens/games/GameScreen';
import {GamesScreen} from '../../screens/games/GamesScreen';
import {PlanFormScreen} from '../../screens/games/PlanFormScreen';
import type {GameParams} from '../../validation/game';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Game: {fixtureId: string};
      PlanForm: (GameParams & {planId?: string}) | undefined;
      Attendees: AttendeeSource;
    }
  }
}

export const GamesTab = GamesScreen;

export const gamesScreens = (
  <Stack.Group>
    <Stack.Screen name="Game" component={GameScreen} />
    <Stack.Screen name="PlanForm" component={PlanFormScreen} />
    <Stack.Screen name="Attendees" component={AttendeesScreen} />
  </Stack.Group>
);
