import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, type ListRowProps} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import type {Schemas} from '../../../services/api/types';
import {
  formatJstTime,
  formatRelativeDate,
  toJstDate,
} from '../../../utils/dates';

type LedgerEntry = Schemas['LedgerEntry'];

const APPEARANCES: Record<
  LedgerEntry['reason'],
  Pick<ListRowProps, 'icon' | 'tone'>
> = {
  daily_login: {icon: 'gift', tone: 'accent'},
  join_grant: {icon: 'crown', tone: 'premium'},
  monthly_grant: {icon: 'crown', tone: 'premium'},
  like_sent: {icon: 'heart', tone: 'like'},
  message_open: {icon: 'mail', tone: 'secondary'},
  refund: {icon: 'retry', tone: 'neutral'},
};

function getTitle(
  {reason, recipient_nickname: nickname}: LedgerEntry,
  t: TFunction,
): string {
  return nickname !== null &&
    (reason === 'like_sent' || reason === 'message_open')
    ? t(`wallet.reasonsWithRecipient.${reason}`, {nickname})
    : t(`wallet.reasons.${reason}`);
}

export function LedgerRow({entry}: {entry: LedgerEntry}): ReactElement {
  const {t} = useTranslation();
  const isGrant = entry.delta > 0;

  return (
    <ListRow
      {...APPEARANCES[entry.reason]}
      title={getTitle(entry, t)}
      description={`${formatRelativeDate(
        toJstDate(entry.created_at),
        t,
      )} ${formatJstTime(entry.created_at)}`}
      trailing={
        <Text variant="heading" color={isGrant ? 'accent-text' : 'text'}>
          {`${isGrant ? '+' : '−'}${Math.abs(entry.delta)}`}
        </Text>
      }
    />
  );
}
