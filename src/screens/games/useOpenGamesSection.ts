import {useNavigation} from '@react-navigation/native';

/** Returns a function that pops the stack to the Games tab and selects `section`. */
export function useOpenGamesSection(
  section: 'schedule' | 'recruitments',
): () => void {
  const navigation = useNavigation();

  return () =>
    navigation.navigate(
      'Tabs',
      {screen: 'Games', params: {section}},
      {pop: true},
    );
}
