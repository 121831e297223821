import {MeetingNoteFormScreen} from '../../screens/recruitments/MeetingNoteFormScreen';
import {MyRecruitmentsScreen} from '../../screens/recruitments/MyRecruitmentsScreen';
import {RecruitmentDetailScreen} from '../../screens/recruitments/RecruitmentDetailScreen';
import {RecruitmentFormScreen} from '../../screens/recruitments/RecruitmentFormScreen';
import type {GameParams} from '../../validation/game';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      RecruitmentDetail: {recruitmentId: string};
      RecruitmentForm: GameParams | undefined;
      MeetingNoteForm: {recruitmentId: string};
      MyRecruitments: undefined;
    }
  }
}

export const recruitmentsScreens = (
  <Stack.Group>
    <Stack.Screen
      name="RecruitmentDetail"
      component={RecruitmentDetailScreen}
    />
    <Stack.Screen name="RecruitmentForm" component={RecruitmentFormScreen} />
    <Stack.Screen name="MeetingNoteForm" component={MeetingNoteFormScreen} />
    <Stack.Screen name="MyRecruitments" component={MyRecruitmentsScreen} />
  </Stack.Group>
);
