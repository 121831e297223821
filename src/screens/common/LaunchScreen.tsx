import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Logo} from '../../components/Logo';

/** Continues the native launch screen while stored state is restored. */
export function LaunchScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 items-center justify-center bg-background">
      <Logo size={96} />
    </View>
  );
}
