import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme.js';
import { useBadgeSize } from '../hooks/useBadgeSize.js';
import { Card } from './Card.js';
import { Skeleton } from './Skeleton.js';

export function SkeletonList({ rowCount = 4 }) {
  const { t } = useTranslation();
  const badgeSize = useBadgeSize();
  return (
    <Card isList accessible role="progressbar" aria-label={t('states.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={badgeSize} height={badgeSize} radius={radii.pill} />
          <View style={styles.texts}>
            <Skeleton width="65%" height={14} />
            <Skeleton width="40%" height={12} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  texts: { flex: 1, gap: spacing.sm },
});
