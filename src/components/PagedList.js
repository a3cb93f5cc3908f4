import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme.js';
import { ContentInsetContext } from '../context/ContentInsetContext.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Divider } from './Divider.js';
import { QueryState } from './QueryState.js';
import { StaleDataBanner } from './StaleDataBanner.js';

const getItemId = (item) => item.id;
const getNoTitle = () => null;

/** One row of a section. Together, a section's rows look like a Card. */
function ListCell({ items, index, getSectionTitle, children }) {
  const title = getSectionTitle(items[index]);
  const isFirst = index === 0 || getSectionTitle(items[index - 1]) !== title;
  const isLast = index === items.length - 1 || getSectionTitle(items[index + 1]) !== title;
  return (
    <>
      {isFirst && Boolean(title) && (
        <AppText
          role="heading"
          aria-level={2}
          variant="label"
          color="textMuted"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
        {!isFirst && <Divider />}
        {children}
      </View>
    </>
  );
}

/**
 * A virtualised list of the pages of `query`, with every state that QueryState has. It is the last
 * child of a Screen that does not scroll.
 */
export function PagedList({
  query,
  items = query.data,
  renderItem,
  getKey = getItemId,
  getSectionTitle = getNoTitle,
  header,
  empty,
}) {
  const { t } = useTranslation();
  const bottomInset = use(ContentInsetContext);
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasData = query.data !== undefined;
  const canLoadMore = isOnline && Boolean(query.hasNextPage);

  const refreshList = async () => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };
  const handleEndReached = () => {
    if (canLoadMore && !query.isFetchingNextPage && !query.error) query.fetchNextPage();
  };

  return (
    <View style={[styles.frame, { marginBottom: -bottomInset }]}>
      <FlatList
        tabIndex={0}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <ListCell items={items} index={index} getSectionTitle={getSectionTitle}>
            {renderItem(item, index)}
          </ListCell>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {hasData && <StaleDataBanner query={query} />}
            {header}
            {/* Adds a gap below the header only when the header has content. */}
            <View />
          </View>
        }
        ListEmptyComponent={
          <View style={styles.empty}>{hasData ? empty : <QueryState query={query} />}</View>
        }
        ListFooterComponent={
          canLoadMore ? (
            <Button
              variant="text"
              label={t('actions.loadMore')}
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          ) : null
        }
        onEndReached={handleEndReached}
        onEndReachedThreshold={0.6}
        refreshing={isRefreshing && isOnline}
        onRefresh={refreshList}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list takes over the Screen's padding, so that its rows scroll to the shell's edges.
  frame: { flex: 1, marginHorizontal: -spacing.lg, marginTop: -spacing.md },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  header: { gap: spacing.md },
  empty: { flexGrow: 1 },
  title: { marginTop: spacing.xs, marginBottom: spacing.sm },
  cell: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstCell: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
