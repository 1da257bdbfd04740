import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../../components/ui/ErrorState';
import { List } from '../../../components/ui/List';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useContentPadding } from '../../../components/ui/use-content-padding';
import { space } from '../../../theme';

interface PagedListProps<Item> {
  pages: UseInfiniteQueryResult<Item[]>;
  header: ReactElement;
  empty?: ReactNode;
  renderItem: (item: Item) => ReactNode;
}

/** A server's list that loads more as it is scrolled, and refreshes when pulled. */
export function PagedList<Item extends { id: string }>({
  pages,
  header,
  empty,
  renderItem,
}: PagedListProps<Item>): ReactNode {
  const [pulled, setPulled] = useState(false);

  function renderEnd(): ReactNode {
    if (pages.error && !pages.isFetching) {
      return (
        <ErrorState
          error={pages.error}
          onRetry={pages.isFetchNextPageError ? pages.fetchNextPage : pages.refetch}
        />
      );
    }
    if (!pages.data || pages.hasNextPage) {
      return <Skeleton cards={2} linesPerCard={3} />;
    }
    return pages.data.length === 0 && empty;
  }

  return (
    <List
      data={pages.data ?? []}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <View style={styles.spaced}>{renderItem(item)}</View>}
      ListHeaderComponent={header}
      ListFooterComponent={<View style={styles.spaced}>{renderEnd()}</View>}
      onEndReached={() => pages.hasNextPage && !pages.isFetchingNextPage && pages.fetchNextPage()}
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        void pages.refetch().then(() => setPulled(false));
      }}
      contentContainerStyle={useContentPadding()}
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingTop: space.m } });
