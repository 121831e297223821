import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Checkbox} from '../../components/Checkbox';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ListRow} from '../../components/ListRow';
import {ListSection} from '../../components/ListSection';
import {Notice} from '../../components/Notice';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StackHeader} from '../../components/StackHeader';
import {Text} from '../../components/Text';
import {useMe} from '../../hooks/session/useMe';
import {useDeleteAccount} from '../../hooks/settings/useDeleteAccount';
import {getErrorMessage} from '../../services/api/errorMessages';

const CONSEQUENCES = [
  {name: 'content', icon: 'user'},
  {name: 'likes', icon: 'heart'},
  {name: 'chats', icon: 'mail'},
] as const;

export function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation();
  const {data: me} = useMe();
  const deletion = useDeleteAccount();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <ScrollScreen
      header={<StackHeader title={t('safety.deletion.title')} />}
      footer={
        <Button
          variant="danger"
          icon="trash"
          label={t('safety.deletion.title')}
          isDisabled={!isAcknowledged}
          onPress={() => setIsConfirming(true)}
        />
      }>
      <Text role="heading" variant="title">
        {t('safety.deletion.heading')}
      </Text>
      <ListSection>
        {CONSEQUENCES.map(({name, icon}) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`safety.deletion.${name}.title`)}
            description={t(`safety.deletion.${name}.description`, {
              value: me?.like_balance,
            })}
          />
        ))}
      </ListSection>
      <Notice
        tone="premium"
        icon="crown"
        title={t('safety.deletion.subscriptionTitle')}
        message={t('safety.deletion.subscriptionMessage')}
      />
      <Checkbox
        label={t('safety.deletion.acknowledgement')}
        isChecked={isAcknowledged}
        onChange={setIsAcknowledged}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onClosed={deletion.reset}
        icon="trash"
        isDestructive
        title={t('safety.deletion.confirmTitle')}
        message={t('safety.deletion.confirmMessage', {email: me?.email})}
        confirmLabel={t('safety.deletion.confirm')}
        isPending={deletion.isPending}
        error={deletion.isError ? getErrorMessage(deletion.error) : undefined}
        onConfirm={deletion.mutate}
      />
    </ScrollScreen>
  );
}
