import {PhotoViewerScreen} from '../../screens/timeline/PhotoViewerScreen';
import {PostComposerScreen} from '../../screens/timeline/PostComposerScreen';
import {PostDetailScreen} from '../../screens/timeline/PostDetailScreen';
import {TimelineScreen} from '../../screens/timeline/TimelineScreen';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PostDetail: {postId: string};
      PostComposer: {clubId?: number} | undefined;
      PhotoViewer: {photoUrl: string; thumbnailUrl?: string};
    }
  }
}

export const TimelineTab = TimelineScreen;

export const timelineScreens = (
  <Stack.Group>
    <Stack.Screen name="PostDetail" component={PostDetailScreen} />
    <Stack.Screen name="PostComposer" component={PostComposerScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{presentation: 'transparentModal', animation: 'fade'}}
    />
  </Stack.Group>
);
