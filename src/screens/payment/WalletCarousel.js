import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Touchable } from '../../components/Touchable.js';
import { WalletCard } from '../../components/WalletCard.js';
import { colors, radii, sizes, spacing } from '../../constants/theme.js';

const GAP = spacing.md;
// How much narrower a card is when another follows it, whose edge then shows.
const PEEK_WIDTH = spacing.md;

export function WalletCarousel({ wallets, isBalanceHidden, pageIndex, onPageChange }) {
  const { t } = useTranslation('payment');
  const scrollRef = useRef(null);
  const { width } = useWindowDimensions();
  if (wallets.length === 1)
    return <WalletCard wallet={wallets[0]} isBalanceHidden={isBalanceHidden} />;

  const cardWidth = Math.min(width, sizes.column) - 2 * spacing.lg - PEEK_WIDTH;
  const pageWidth = cardWidth + GAP;
  const handleScroll = ({ nativeEvent }) =>
    onPageChange(Math.max(0, Math.round(nativeEvent.contentOffset.x / pageWidth)));
  const showNextWallet = () =>
    scrollRef.current.scrollTo({ x: ((pageIndex + 1) % wallets.length) * pageWidth });
  // The page width follows the window, which changes on a foldable or in split screen.
  const alignCurrentPage = () =>
    scrollRef.current?.scrollTo({ x: pageIndex * pageWidth, animated: false });

  return (
    <View style={styles.carousel}>
      <ScrollView
        ref={scrollRef}
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        snapToInterval={pageWidth}
        decelerationRate="fast"
        scrollEventThrottle={64}
        onContentSizeChange={alignCurrentPage}
        onScroll={handleScroll}
        contentContainerStyle={styles.pages}
      >
        {wallets.map((wallet) => (
          <WalletCard
            key={wallet.id}
            wallet={wallet}
            isBalanceHidden={isBalanceHidden}
            style={{ width: cardWidth }}
          />
        ))}
      </ScrollView>
      <Touchable aria-label={t('home.nextWallet')} onPress={showNextWallet} style={styles.dots}>
        {wallets.map(({ id }, index) => (
          <View key={id} style={[styles.dot, index === pageIndex && styles.currentDot]} />
        ))}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.lg, marginBottom: -spacing.xl + spacing.xs },
  pages: { gap: GAP, paddingHorizontal: spacing.lg },
  dots: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.xs,
    height: sizes.touchTarget,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.outline },
  currentDot: { width: 24, backgroundColor: colors.primary },
});
