import {PendingScreen} from '../PendingScreen';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PostDetail: {postId: string};
      PostComposer: {clubId?: number} | undefined;
      PhotoViewer: {photoUrl: string};
    }
  }
}

export const TimelineTab = PendingScreen;

export const timelineScreens = (
  <Stack.Group>
    <Stack.Screen name="PostDetail" component={PendingScreen} />
    <Stack.Screen name="PostComposer" component={PendingScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PendingScreen}
      options={{presentation: 'transparentModal', animation: 'fade'}}
    />
  </Stack.Group>
);
