import {PendingScreen} from '../PendingScreen';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      RecruitmentDetail: {recruitmentId: string};
      RecruitmentForm: {date?: string; fixtureId?: string} | undefined;
      MyRecruitments: undefined;
    }
  }
}

export const recruitmentsScreens = (
  <Stack.Group>
    <Stack.Screen name="RecruitmentDetail" component={PendingScreen} />
    <Stack.Screen name="RecruitmentForm" component={PendingScreen} />
    <Stack.Screen name="MyRecruitments" component={PendingScreen} />
  </Stack.Group>
);
