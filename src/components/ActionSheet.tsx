import {useRef, type ReactElement} from 'react';
import {View} from 'react-native';

import type {IconName} from './Icon';
import {ListRow} from './ListRow';
import {Sheet, type SheetProps} from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Runs after the sheet has closed, so it can open another sheet or a system picker. */
  onPress: () => void;
}

interface ActionSheetProps
  extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'isInline'> {
  actions: SheetAction[];
}

export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  const selectedActionRef = useRef<SheetAction | null>(null);

  function selectAction(action: SheetAction): void {
    selectedActionRef.current = action;
    sheetProps.onClose();
  }

  function runSelectedAction(): void {
    const action = selectedActionRef.current;
    selectedActionRef.current = null;
    action?.onPress();
  }

  return (
    <Sheet {...sheetProps} onClosed={runSelectedAction}>
      <View>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            description={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'neutral'}
            trailing={null}
            onPress={() => selectAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
