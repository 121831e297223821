import {createUserStore} from './createUserStore';

/** `chat` is the first chat, `meeting` the first accepted application. */
export type AdviceTopic = 'chat' | 'meeting';

interface SafetyAdviceState {
  dismissedTopics: AdviceTopic[];
  dismissTopic: (topic: AdviceTopic) => void;
}

export const useSafetyAdviceStore = createUserStore<SafetyAdviceState>(
  'safety-advice',
  (set): SafetyAdviceState => ({
    dismissedTopics: [],
    dismissTopic: topic =>
      set(state => ({dismissedTopics: [...state.dismissedTopics, topic]})),
  }),
);
