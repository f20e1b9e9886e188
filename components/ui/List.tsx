import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';

import { LoaderRing } from './LoaderRing';
import { colors, textColors } from './theme';
import { useContentPadding } from './useContentPadding';

const ROW_GAP = 12;
/** FlashList anchors the visible rows by default, which would hide a row added at the top. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface ListSource {
  isRefreshing: boolean;
  refresh: () => void;
  isLoadingMore?: boolean;
  loadMore?: () => void;
}

interface ListProps<Row> extends FlashListProps<Row> {
  /** Enables pull-to-refresh and pagination. */
  source?: ListSource;
  /** Content above the rows. Its children are spaced like the rows. */
  header?: ReactNode;
  headerAccessoryHeight?: number;
}

/** A full-screen virtualized list that scrolls beneath the floating bars. */
export function List<Row>({ source, header, headerAccessoryHeight, ...props }: ListProps<Row>) {
  const padding = useContentPadding(headerAccessoryHeight);
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={{ ...padding, paddingTop: padding.paddingTop - ROW_GAP }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <View style={{ gap: ROW_GAP, paddingBottom: ROW_GAP }}>
          {/* Makes the top gap the same whether or not `header` renders anything. */}
          <View />
          {header}
        </View>
      }
      ListFooterComponent={source?.isLoadingMore ? LoadingFooter : null}
      onEndReached={source?.loadMore}
      onEndReachedThreshold={1}
      refreshControl={
        source && (
          <RefreshControl
            refreshing={source.isRefreshing}
            onRefresh={source.refresh}
            progressViewOffset={padding.paddingTop}
            progressBackgroundColor={colors.surface}
            colors={[textColors.accent]}
            tintColor={textColors.accent}
          />
        )
      }
      {...props}
    />
  );
}

function RowSeparator() {
  return <View style={{ height: ROW_GAP }} />;
}

function LoadingFooter() {
  return (
    <View className="items-center py-6">
      <LoaderRing label="Loading more" />
    </View>
  );
}
