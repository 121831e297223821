import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {StackHeader} from '../../../components/StackHeader';
import {Text} from '../../../components/Text';
import {COMPACT_FONT_SCALE} from '../../../components/theme/typography';

interface SetupHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

export function SetupHeader({
  stepIndex,
  stepCount,
  onBack,
}: SetupHeaderProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <StackHeader
        title={t('profile.setup.title')}
        onBack={onBack}
        right={
          <Text
            variant="label"
            color="text-muted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>{`${
            stepIndex + 1
          } / ${stepCount}`}</Text>
        }
      />
      <View aria-hidden className="flex-row gap-1 px-gutter py-1">
        {Array.from({length: stepCount}, (_, index) => (
          <View
            key={index}
            className={`h-1 flex-1 rounded-full ${
              index <= stepIndex ? 'bg-inverse' : 'bg-border'
            }`}
          />
        ))}
      </View>
    </>
  );
}
