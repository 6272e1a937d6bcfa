import type { RecordKind } from "@fencerow/core/records/kinds";
import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { shared } from "../constants/sharedStyles";
import { space } from "../constants/theme";
import { useFirstDrawing } from "../hooks/useFirstDrawing";
import { useListsReady } from "../hooks/useRecords";
import { useRefresh } from "../hooks/useSyncState";
import { AwaitingSync } from "./AwaitingSync";
import { EmptyState, type EmptyStateProps } from "./EmptyState";
import { PullToRefresh } from "./PullToRefresh";

interface Props<Item> {
  /** The lists that the rows are made from. No row shows until they are all on the phone. */
  kinds: RecordKind[];
  data: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  /** Rows of one type are recycled into each other. */
  typeOf?: (item: Item) => string;
  /** Rows touch, as in a table. */
  joined?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  empty: EmptyStateProps;
}

/** More than fit on a screen. */
const FIRST_ROWS = 30;

const Gap = (): ReactElement => <View style={styles.gap} />;

export const RecordList = <Item extends { id: string }>({
  kinds,
  data,
  renderItem,
  typeOf,
  joined,
  header,
  footer,
  empty,
}: Props<Item>): ReactElement => {
  const ready = useListsReady(...kinds);
  // The list places every row before it shows any, and there may be 20,000.
  const rows = useFirstDrawing() ? data.slice(0, FIRST_ROWS) : data;
  const renderRow = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => renderItem(item, index),
    [renderItem],
  );
  return (
    <FlashList
      refreshControl={<PullToRefresh {...useRefresh()} />}
      data={ready ? rows : []}
      keyExtractor={(item) => item.id}
      getItemType={typeOf}
      renderItem={renderRow}
      // Holding the old first row in place would hide a record just added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      // The default on a phone. In a browser it is twice this.
      drawDistance={250}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.margins}
      ItemSeparatorComponent={joined ? undefined : Gap}
      ListHeaderComponent={
        header ? (
          <View style={[shared.stack, styles.above]}>{header}</View>
        ) : null
      }
      ListFooterComponent={
        footer && ready ? (
          <View style={[shared.stack, styles.below]}>{footer}</View>
        ) : null
      }
      ListEmptyComponent={ready ? <EmptyState {...empty} /> : <AwaitingSync />}
    />
  );
};

const styles = StyleSheet.create({
  margins: { paddingHorizontal: space.page, paddingVertical: 12 },
  gap: { height: space.between },
  above: { paddingBottom: space.between },
  below: { paddingTop: space.between },
});
