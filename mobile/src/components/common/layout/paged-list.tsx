import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PagedResult } from '../../../hooks/common/use-paged-query';
import { useRefreshControl } from '../../../hooks/common/use-refresh-control';
import { SPACING, useColors } from '../../../theme';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/floating-button';

interface PagedListProps<Item> {
  result: PagedResult<Item>;
  renderItem: FlashListProps<Item>['renderItem'];
}

/** The list of a tab screen, with paging and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  result,
  renderItem,
}: PagedListProps<Item>): ReactElement {
  const colors = useColors();
  const refreshControl = useRefreshControl(result.reload);

  return (
    <FlashList
      data={result.data}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={Separator}
      ListFooterComponent={
        result.isLoadingMore ? (
          <ActivityIndicator aria-label="Loading more" color={colors.primaryText} style={styles.spinner} />
        ) : null
      }
      onEndReached={result.loadMore}
      refreshControl={refreshControl}
      // A new item at the top must appear, not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  separator: { height: SPACING.gap },
  spinner: { padding: SPACING.large },
});
