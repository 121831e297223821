import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../src/components/Button';
import {Chip} from '../../src/components/Chip';
import {IconButton} from '../../src/components/IconButton';
import {Sheet} from '../../src/components/Sheet';
import {Text} from '../../src/components/Text';
import {useMe} from '../../src/hooks/session/useMe';
import {showErrorToast} from '../../src/hooks/showErrorToast';
import {navigationRef} from '../../src/navigation/navigationRef';
import {queryClient} from '../../src/store/queryClient';
import {advanceOneMonth, sendStoreEvent, type StoreEvent} from './devStoreApi';
import {useFakeStore, type NextOutcome} from './fakeBillingService';

const TITLE = 'Dev store';

const OUTCOME_LABELS: [NextOutcome, string][] = [
  ['purchased', 'Succeeds'],
  ['failed', 'Fails'],
  ['cancelled', 'Is cancelled'],
  ['pending', 'Awaits approval'],
];

const EVENT_LABELS: [StoreEvent, string][] = [
  ['renew', 'Renew'],
  ['cancel', 'Cancel renewal'],
  ['grace', 'Enter grace'],
  ['expire', 'Expire'],
  ['refund', 'Refund'],
];

function closePanel(): void {
  useFakeStore.setState({isPanelOpen: false});
}

async function runSimulation(simulate: () => Promise<void>): Promise<void> {
  closePanel();
  await simulate().catch(showErrorToast);
  await queryClient.invalidateQueries();
}

function PanelControls(): ReactElement {
  const nextOutcome = useFakeStore(state => state.nextOutcome);
  const membershipState = useMe().data?.membership.state ?? 'none';

  return (
    <>
      <Text variant="label" color="text-muted">
        The next purchase
      </Text>
      <View style={styles.chips}>
        {OUTCOME_LABELS.map(([outcome, label]) => (
          <Chip
            key={outcome}
            role="radio"
            label={label}
            isSelected={outcome === nextOutcome}
            onPress={() =>
              useFakeStore.setState({nextOutcome: outcome, isPanelOpen: false})
            }
          />
        ))}
      </View>
      <Text variant="label" color="text-muted">
        Subscription ({membershipState})
      </Text>
      <View style={styles.chips}>
        {EVENT_LABELS.map(([event, label]) => (
          <Chip
            key={event}
            label={label}
            isDisabled={membershipState === 'none'}
            onPress={() => runSimulation(() => sendStoreEvent(event))}
          />
        ))}
      </View>
      <Button
        variant="muted"
        icon="clock"
        label="Advance one month"
        onPress={() => runSimulation(advanceOneMonth)}
      />
      <Text variant="caption" color="text-muted">
        This moves the dev server's clock for every user.
      </Text>
    </>
  );
}

/** The fake store's controls, behind a button in the header of the Membership screen. */
export function BillingPanel(): ReactElement {
  const {top} = useSafeAreaInsets();
  const isPanelOpen = useFakeStore(state => state.isPanelOpen);
  const [routeName, setRouteName] = useState<string>();

  useEffect(
    () =>
      navigationRef.addListener('state', () =>
        setRouteName(navigationRef.getCurrentRoute()?.name),
      ),
    [],
  );

  return (
    <>
      {routeName === 'Membership' && (
        <View style={[styles.launcher, {marginTop: top}]}>
          <IconButton
            icon="settings"
            variant="plain"
            label={TITLE}
            onPress={() => useFakeStore.setState({isPanelOpen: true})}
          />
        </View>
      )}
      <Sheet isOpen={isPanelOpen} onClose={closePanel} title={TITLE}>
        <PanelControls />
      </Sheet>
    </>
  );
}

// The phone build generates Tailwind classes from src/ only.
const styles = StyleSheet.create({
  launcher: {position: 'absolute', top: 10, right: 20},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});
