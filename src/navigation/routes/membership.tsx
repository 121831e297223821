import {MembershipScreen} from '../../screens/membership/MembershipScreen';
import {DetailedSearchScreen} from '../../screens/search/DetailedSearchScreen';
import {SearchResultsScreen} from '../../screens/search/SearchResultsScreen';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Membership: undefined;
      DetailedSearch: undefined;
      SearchResults: undefined;
    }
  }
}

export const membershipScreens = (
  <Stack.Group>
    <Stack.Screen name="Membership" component={MembershipScreen} />
    <Stack.Screen name="DetailedSearch" component={DetailedSearchScreen} />
    <Stack.Screen name="SearchResults" component={SearchResultsScreen} />
  </Stack.Group>
);
