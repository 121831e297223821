import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {showToast} from '../../components/showToast';
import {useBlockUser} from '../../hooks/safety/useBlocks';
import {getErrorMessage} from '../../services/api/errorMessages';
import type {ScreenProps} from '../../utils/navigation';
import {countRoutesToPop} from './countRoutesToPop';

type Choice = 'report' | 'block';

/** A transparent route that shows the menu, then the block confirmation or the report form. */
export function SafetyMenuScreen({
  navigation,
  route: {params: target},
}: ScreenProps<'SafetyMenu'>): ReactElement {
  const {t} = useTranslation();
  const {nickname} = target;
  const block = useBlockUser();
  const [openSheet, setOpenSheet] = useState<'menu' | 'confirmation' | null>(
    'menu',
  );
  const [choice, setChoice] = useState<Choice | null>(null);

  function selectChoice(selectedChoice: Choice): void {
    setChoice(selectedChoice);
    setOpenSheet(null);
  }

  function handleMenuClosed(): void {
    if (choice === 'report') {
      navigation.replace('Report', {subject: target});
    } else if (choice === 'block') {
      setOpenSheet('confirmation');
    } else {
      navigation.pop();
    }
  }

  function handleConfirmationClosed(): void {
    if (block.isSuccess) {
      navigation.pop(countRoutesToPop(navigation.getState()));
      showToast({type: 'success', message: t('safety.block.done')});
    } else {
      navigation.pop();
    }
  }

  return (
    <>
      <Sheet
        isInline
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        onClosed={handleMenuClosed}
        title={t('safety.menu.title', {nickname})}>
        <View>
          <ListRow
            icon="flag"
            tone="premium"
            title={t(`safety.menu.report.${target.targetType}`)}
            description={t('safety.menu.reportDescription')}
            onPress={() => selectChoice('report')}
          />
          <ListRow
            icon="block"
            tone="danger"
            title={t('safety.menu.block')}
            description={t('safety.menu.blockDescription')}
            onPress={() => selectChoice('block')}
          />
        </View>
      </Sheet>
      <ConfirmSheet
        isInline
        isOpen={openSheet === 'confirmation' && !block.isSuccess}
        onClose={() => setOpenSheet(null)}
        onClosed={handleConfirmationClosed}
        icon="block"
        isDestructive
        title={t('safety.block.title', {nickname})}
        message={t('safety.block.message')}
        confirmLabel={t('safety.block.confirm')}
        isPending={block.isPending}
        error={block.isError ? getErrorMessage(block.error) : undefined}
        onConfirm={() => block.mutate(target.userId)}
      />
    </>
  );
}
