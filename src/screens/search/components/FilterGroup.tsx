import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import Collapsible from 'react-native-collapsible';
import {useReducedMotion} from 'react-native-reanimated';

import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {IconCircle} from '../../../components/IconCircle';
import {Text} from '../../../components/Text';
import {FILTER_GROUP_ICONS, type FilterGroupName} from '../filterGroups';

const TRANSITION_DURATION_MS = 220;

interface FilterGroupProps {
  name: FilterGroupName;
  selectedLabels: string[];
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

export function FilterGroup({
  name,
  selectedLabels,
  isInitiallyExpanded = false,
  children,
}: FilterGroupProps): ReactElement {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasSelection = selectedLabels.length > 0;

  // Collapsible measures its content only on a transition; mounted expanded, its height is 0.
  useEffect(() => setIsExpanded(isInitiallyExpanded), [isInitiallyExpanded]);

  return (
    <Card className="p-0">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 px-4 py-3.5 active:opacity-70">
        <IconCircle
          icon={FILTER_GROUP_ICONS[name]}
          tone={hasSelection ? 'accent' : 'neutral'}
          size={40}
        />
        <View className="flex-1">
          <Text weight="bold">{t(`search.groups.${name}`)}</Text>
          <Text
            variant="label"
            weight={hasSelection ? 'semibold' : 'regular'}
            color={hasSelection ? 'accent-text' : 'text-muted'}
            numberOfLines={2}>
            {hasSelection
              ? selectedLabels.join(t('search.listSeparator'))
              : t('search.any')}
          </Text>
        </View>
        <Icon name={isExpanded ? 'up' : 'down'} size={18} color="text-muted" />
      </Pressable>
      <Collapsible
        collapsed={!isExpanded}
        duration={isMotionReduced ? 0 : TRANSITION_DURATION_MS}>
        <View aria-hidden={!isExpanded} className="px-4 pb-3">
          {children}
        </View>
      </Collapsible>
    </Card>
  );
}
