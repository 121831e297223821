import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import type {PagedLoadState} from '../../../components/PagedList';

/** Loads the next page of a list that is one section of a scrolling screen. */
export function ShowMoreButton({
  query,
}: {
  query: PagedLoadState;
}): ReactElement | null {
  const {t} = useTranslation();

  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      variant="muted"
      size="small"
      label={t(
        query.isFetchNextPageError
          ? 'components.retryNextPage'
          : 'recruitments.showMore',
      )}
      isPending={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage?.()}
    />
  );
}
