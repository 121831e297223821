import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Ballpark} from '../../components/artwork/Ballpark';
import {Button} from '../../components/Button';
import {Logo} from '../../components/Logo';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {ThemeProvider} from '../../components/theme/ThemeProvider';
import {useWindowClass} from '../../components/useWindowClass';
import {usePreferencesStore} from '../../store/preferences';
import {useSessionStore} from '../../store/session';
import type {ScreenProps} from '../../utils/navigation';
import {LegalLinks} from '../common/LegalLinks';

function LanguageButton(): ReactElement {
  const {t} = useTranslation();
  const {language, setLanguage} = usePreferencesStore();
  return (
    <Button
      variant="text"
      size="small"
      icon="globe"
      label={t('auth.welcome.otherLanguage')}
      onPress={() => setLanguage(language === 'ja' ? 'en' : 'ja')}
      className="-mr-3"
    />
  );
}

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {isNarrow} = useWindowClass();
  const isFocused = useIsFocused();
  const hasExpired = useSessionStore(state => state.hasExpired);

  return (
    <ThemeProvider preference="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollView
        bounces={false}
        className="bg-background"
        contentContainerClassName="grow">
        <Ballpark className="min-h-40 grow" />
        <View
          className="-mt-7 gap-3 rounded-t-sheet bg-background px-gutter pt-5"
          style={{paddingBottom: insets.bottom + 8}}>
          <View className="flex-row flex-wrap items-center gap-x-2.5">
            <Logo size={36} />
            <Text variant="title" allowFontScaling={false} className="grow">
              {t('common.appName')}
            </Text>
            <LanguageButton />
          </View>
          <Text role="heading" variant={isNarrow ? 'title' : 'display'}>
            {t('auth.welcome.title')}
          </Text>
          {hasExpired ? (
            <Notice
              tone="secondary"
              message={t('errors.code.unauthenticated')}
            />
          ) : (
            <Text color="text-muted" className="mb-3">
              {t('auth.welcome.description')}
            </Text>
          )}
          <Button
            variant={hasExpired ? 'muted' : 'accent'}
            label={t('auth.welcome.signUp')}
            onPress={() =>
              navigation.navigate('CodeRequest', {nextRoute: 'SignUp'})
            }
          />
          <Button
            variant={hasExpired ? 'accent' : 'muted'}
            label={t('auth.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <View className="pt-1">
            <Text variant="caption" color="text-muted" className="text-center">
              {t('auth.welcome.adultsOnly')}
            </Text>
            <LegalLinks
              documents={['terms', 'privacy', 'safety', 'contact']}
              className="-mx-3 justify-center"
            />
          </View>
        </View>
      </ScrollView>
    </ThemeProvider>
  );
}
