import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {
  useSafetyAdviceStore,
  type AdviceTopic,
} from '../../../store/safetyAdvice';

/** Renders nothing once the user has dismissed the topic. */
export function SafetyAdvice({
  topic,
}: {
  topic: AdviceTopic;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {dismissedTopics, dismissTopic} = useSafetyAdviceStore();

  if (dismissedTopics.includes(topic)) {
    return null;
  }
  return (
    <Card glow="secondary" className="gap-1.5 px-4 pb-3 pt-4">
      <View className="flex-row items-center gap-2">
        <Icon name="shield" size={20} color="secondary" />
        <Text role="heading" weight="bold" className="flex-1">
          {t(`safety.advice.${topic}.title`)}
        </Text>
      </View>
      <Text variant="label" weight="regular" color="text-muted">
        {t(`safety.advice.${topic}.message`)}
      </Text>
      <View className="flex-row flex-wrap justify-end gap-1">
        <Button
          variant="text"
          size="small"
          label={t('safety.advice.readMore')}
          onPress={() => navigation.navigate('Legal', {document: 'safety'})}
        />
        <Button
          variant="muted"
          size="small"
          label={t('safety.advice.dismiss')}
          onPress={() => dismissTopic(topic)}
        />
      </View>
    </Card>
  );
}
