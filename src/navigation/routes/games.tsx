import {PendingScreen} from '../PendingScreen';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Game: {fixtureId: string};
      PlanForm:
        | {planId?: string; date?: string; fixtureId?: string}
        | undefined;
      Attendees: {planId: string};
    }
  }
}

export const GamesTab = PendingScreen;

export const gamesScreens = (
  <Stack.Group>
    <Stack.Screen name="Game" component={PendingScreen} />
    <Stack.Screen name="PlanForm" component={PendingScreen} />
    <Stack.Screen name="Attendees" component={PendingScreen} />
  </Stack.Group>
);
