import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {EmptyRow} from '../../../components/EmptyRow';
import {EmptyState} from '../../../components/EmptyState';
import {useWindowClass} from '../../../components/useWindowClass';

const ILLUSTRATIONS = {postponed: 'postponed', past: 'noGames'} as const;

export function EndedGameState({
  reason,
}: {
  reason: keyof typeof ILLUSTRATIONS;
}): ReactElement {
  const {t} = useTranslation();
  const {isShort} = useWindowClass();
  const content = {
    illustration: ILLUSTRATIONS[reason],
    title: t(`games.game.${reason}Title`),
    message: t(`games.game.${reason}Message`),
  };

  return isShort ? (
    <Card>
      <EmptyRow {...content} />
    </Card>
  ) : (
    <EmptyState {...content} />
  );
}
