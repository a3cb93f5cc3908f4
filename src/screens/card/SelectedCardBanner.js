import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { WALLET_ICONS } from '../../constants/icons.js';
import { columnStyle, spacing } from '../../constants/theme.js';

/** Tells the user, over the scanner, which card will pay or check in. */
export function SelectedCardBanner({ card }) {
  const { t } = useTranslation('card');
  return (
    <View role="status" style={styles.frame}>
      <Card isList>
        <ListRow
          icon={WALLET_ICONS.card}
          tone="accent"
          title={t('selected.title', { last4: card.last4 })}
          subtitle={t('selected.subtitle')}
          trailing={<Icon name="check-circle" color="success" />}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...columnStyle, paddingHorizontal: spacing.lg },
});
