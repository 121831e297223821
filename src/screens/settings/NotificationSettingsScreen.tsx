import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import type {IconName} from '../../components/Icon';
import {ListSection} from '../../components/ListSection';
import {LoadFallback} from '../../components/LoadFallback';
import {Notice} from '../../components/Notice';
import {RowsSkeleton} from '../../components/RowsSkeleton';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StackHeader} from '../../components/StackHeader';
import {SwitchRow} from '../../components/SwitchRow';
import type {Tone} from '../../components/theme/tones';
import {
  useNotificationSettings,
  usePushRestriction,
  useSaveNotificationType,
} from '../../hooks/settings/useNotificationSettings';
import type {Schemas} from '../../services/api/types';
import {useServices} from '../../services/appServices';

interface NotificationRow {
  type: Schemas['NotificationType'];
  icon: IconName;
  tone: Tone;
}

const ROWS: NotificationRow[] = [
  {type: 'message', icon: 'mail', tone: 'secondary'},
  {type: 'comment', icon: 'comment', tone: 'secondary'},
  {type: 'like', icon: 'heart', tone: 'like'},
  {type: 'new_friend', icon: 'people', tone: 'like'},
  {type: 'application', icon: 'userAdd', tone: 'accent'},
  {type: 'acceptance', icon: 'ticket', tone: 'accent'},
  {type: 'postponed_game', icon: 'calendar', tone: 'accent'},
];

/** Shows the new position while it is being saved, and the stored one after a failure. */
function NotificationSwitch({
  type,
  isEnabled,
  ...rowProps
}: NotificationRow & {isEnabled: boolean}): ReactElement {
  const {t} = useTranslation();
  const save = useSaveNotificationType(type);

  return (
    <SwitchRow
      {...rowProps}
      title={t(`safety.settings.notifications.types.${type}.title`)}
      description={t(`safety.settings.notifications.types.${type}.description`)}
      isOn={save.isPending ? save.variables : isEnabled}
      onChange={isOn => save.mutate(isOn)}
    />
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const {deviceSettings} = useServices();
  const query = useNotificationSettings();
  const restriction = usePushRestriction();
  const disabledTypes = query.data?.disabled_types;

  return (
    <ScrollScreen
      header={<StackHeader title={t('safety.settings.notifications.title')} />}
      onRefresh={query.refetch}>
      {restriction !== null && (
        <Notice
          tone="premium"
          icon="bell"
          title={t(`safety.settings.notifications.${restriction}Title`)}
          message={t(`safety.settings.notifications.${restriction}Message`)}
        />
      )}
      {restriction === 'denied' && (
        <Button
          variant="inverse"
          icon="settings"
          label={t('common.openSettings')}
          onPress={() => deviceSettings.openSettings()}
        />
      )}
      {disabledTypes === undefined ? (
        <LoadFallback
          query={query}
          skeleton={<RowsSkeleton rowCount={ROWS.length} />}
        />
      ) : (
        <ListSection footnote={t('safety.settings.notifications.footnote')}>
          {ROWS.map(row => (
            <NotificationSwitch
              key={row.type}
              {...row}
              isEnabled={!disabledTypes.includes(row.type)}
            />
          ))}
        </ListSection>
      )}
    </ScrollScreen>
  );
}
