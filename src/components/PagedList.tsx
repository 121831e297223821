import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {Button} from './Button';
import {FLOATING_BUTTON_SIZE} from './FloatingButton';
import {LoadFallback, type LoadState} from './LoadFallback';
import {useThemeColors} from './theme/ThemeProvider';
import {useBottomInset} from './useBottomInset';
import {useIsOnline} from './useIsOnline';
import {usePullToRefresh} from './usePullToRefresh';

/** The result of `useInfiniteQuery`, or of `useQuery` for a list with one page. */
export interface PagedLoadState extends LoadState {
  isPending: boolean;
  isLoadingError?: boolean;
  isRefetchError?: boolean;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
  trimPages?: () => void;
}

export interface PagedListHandle {
  scrollToTop: () => void;
  scrollToEnd: () => void;
}

export interface PagedListProps<Item> {
  query: PagedLoadState;
  items: Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement;
  getKey: (item: Item) => string;
  skeleton: ReactElement;
  empty: ReactElement;
  /** Scrolls with the list and is shown in every state. */
  header?: ReactNode;
  /** `cards` separates items by a gap, `grid` has two columns, `grouped` joins rows in one card. */
  layout?: 'cards' | 'grid' | 'grouped';
  /** Defaults to `query.refetch`. */
  onRefresh?: () => Promise<unknown>;
  hasFloatingButton?: boolean;
  ref?: Ref<PagedListHandle>;
  testID?: string;
}

// Each cell adds 6 points of padding, which gives 20-point gutters and a 12-point column gap.
const LIST_PADDING = 14;
// Content that a refresh prepends must push the list down instead of staying out of view.
const VISIBLE_CONTENT_POSITION = {disabled: true};
// Gives an empty or error state the free height to be centred in.
const EMPTY_CONTENT_STYLE = {flexGrow: 1};

function GroupedCell({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      className={`mx-1.5 border-x border-border bg-surface px-4 ${
        isFirst ? 'rounded-t-card border-t' : ''
      } ${isLast ? 'rounded-b-card border-b' : ''}`}>
      <View className={isFirst ? '' : 'border-t border-border'}>
        {children}
      </View>
    </View>
  );
}

function NextPageFooter({query}: {query: PagedLoadState}): ReactElement | null {
  const {t} = useTranslation();
  const colors = useThemeColors();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors['text-muted']}
        className="py-4"
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Button
        variant="muted"
        size="small"
        icon="refresh"
        label={t('components.retryNextPage')}
        onPress={() => query.fetchNextPage?.()}
        className="my-3 self-center"
      />
    );
  }
  return null;
}

/** A list with its loading, error, offline, empty, refresh and next-page states. */
export function PagedList<Item>({
  query,
  items = [],
  renderItem,
  getKey,
  skeleton,
  empty,
  header,
  layout = 'cards',
  onRefresh,
  hasFloatingButton = false,
  ref,
  testID,
}: PagedListProps<Item>): ReactElement {
  const {t} = useTranslation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const isOnline = useIsOnline();
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(refreshList);
  const hasLoaded = !query.isPending && !query.isLoadingError;

  useScrollToTop(listRef);
  useImperativeHandle(ref, () => ({
    scrollToTop: (): void => listRef.current?.scrollToTop({animated: true}),
    scrollToEnd: (): void => listRef.current?.scrollToEnd({animated: true}),
  }));

  /** Runs with the list scrolled to the top, where the later pages are out of view. */
  function refreshList(): Promise<unknown> {
    query.trimPages?.();
    return onRefresh ? onRefresh() : query.refetch();
  }

  function loadNextPage(): void {
    if (
      query.hasNextPage &&
      !query.isFetchingNextPage &&
      !query.isFetchNextPageError
    ) {
      query.fetchNextPage?.();
    }
  }

  function renderCell({
    item,
    index,
  }: {
    item: Item;
    index: number;
  }): ReactElement {
    return layout === 'grouped' ? (
      <GroupedCell isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item, index)}
      </GroupedCell>
    ) : (
      <View className="grow px-1.5 pb-3">{renderItem(item, index)}</View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID={testID}
      data={items}
      keyExtractor={getKey}
      renderItem={renderCell}
      numColumns={layout === 'grid' ? 2 : 1}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      contentContainerStyle={{
        ...(items.length === 0 && EMPTY_CONTENT_STYLE),
        paddingHorizontal: LIST_PADDING,
        paddingBottom:
          bottomInset + (hasFloatingButton ? FLOATING_BUTTON_SIZE : 0),
      }}
      ListHeaderComponent={
        <View className={`gap-2 px-1.5 pt-3 ${header ? 'pb-2' : 'pb-1'}`}>
          {header}
          {query.isRefetchError && isOnline && (
            <Button
              variant="danger"
              size="small"
              icon="refresh"
              label={t('components.retryRefresh')}
              isPending={query.isFetching}
              onPress={refreshList}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <View className="grow px-1.5">
          {hasLoaded ? (
            empty
          ) : (
            <LoadFallback query={query} skeleton={skeleton} />
          )}
        </View>
      }
      ListFooterComponent={<NextPageFooter query={query} />}
    />
  );
}
