import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {IconCircle} from '../../../components/IconCircle';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {COMPACT_FONT_SCALE} from '../../../components/theme/typography';
import {
  useSafetyAdviceStore,
  type AdviceTopic,
} from '../../../store/safetyAdvice';

/** A bar that opens the safety advice. It is shown until the user dismisses `topic`. */
export function RoomAdvice({topic}: {topic: AdviceTopic}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {dismissedTopics, dismissTopic} = useSafetyAdviceStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(`safety.advice.${topic}.title`);

  function dismissAdvice(): void {
    dismissTopic(topic);
    setIsSheetOpen(false);
  }

  return (
    <>
      {!dismissedTopics.includes(topic) && (
        <Pressable
          role="button"
          onPress={() => setIsSheetOpen(true)}
          className="mt-2 min-h-11 flex-row items-center gap-2 rounded-full bg-secondary-soft pl-4 pr-3 active:opacity-70">
          <Icon name="shield" size={18} color="secondary" />
          <Text
            variant="label"
            color="secondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="flex-1">
            {title}
          </Text>
          <Icon name="forward" size={16} color="secondary" />
        </Pressable>
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}
        isTitleHidden
        glow="secondary">
        <View className="items-center gap-3 py-3">
          <IconCircle icon="shield" tone="secondary" size={64} />
          <Text role="heading" variant="title" className="text-center">
            {title}
          </Text>
          <Text color="text-muted">{t(`safety.advice.${topic}.message`)}</Text>
        </View>
        <Button label={t('safety.advice.dismiss')} onPress={dismissAdvice} />
        <Button
          variant="muted"
          label={t('safety.advice.readMore')}
          onPress={() => navigation.navigate('Legal', {document: 'safety'})}
        />
      </Sheet>
    </>
  );
}
