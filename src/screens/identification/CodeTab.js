import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LIVE_CODE_INTERVAL_MS } from '@tich/domain/identification';
import { SECOND_MS } from '@tich/domain/time';
import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { QrCode } from '../../components/QrCode.js';
import { QueryState } from '../../components/QueryState.js';
import { Skeleton } from '../../components/Skeleton.js';
import { StatusPill } from '../../components/StatusPill.js';
import { radii, spacing } from '../../constants/theme.js';
import { useLiveCode } from '../../hooks/useLiveCode.js';

const MAX_CODE_SIZE = 420;
// The screen's gutter, the card's padding and the code's quiet zone, on both sides.
const CODE_MARGIN = 104;

function LiveCodeCard({ point }) {
  const { t } = useTranslation('identification');
  const query = useLiveCode(point.id);
  const size = Math.min(MAX_CODE_SIZE, useWindowDimensions().width - CODE_MARGIN);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <QueryState query={query} skeleton={<Skeleton height={size + 160} radius={radii.card} />}>
      {({ qrPayload, remainingMs }) => (
        <Card>
          <StatusPill tone="success" icon="autorenew" label={t('code.live')} />
          <QrCode value={qrPayload} label={t('qrCodeOf', { name: point.name })} size={size} />
          <ProgressBar
            progress={remainingMs / LIVE_CODE_INTERVAL_MS}
            label={t('code.changesIn', { seconds: Math.ceil(remainingMs / SECOND_MS) })}
          />
          <AppText variant="caption">{t('code.liveHint')}</AppText>
        </Card>
      )}
    </QueryState>
  );
}

export function CodeTab({ point }) {
  const { t } = useTranslation('identification');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  if (point.status !== 'active') {
    return <EmptyState icon="qrcode-remove" tone="neutral" title={t('code.archived')} />;
  }
  return (
    <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
      {isFocused && <LiveCodeCard point={point} />}
      <Card isList>
        <ListRow
          icon="printer-outline"
          tone={point.acceptsPoster ? 'accent' : 'neutral'}
          title={t('poster.title')}
          subtitle={t(point.acceptsPoster ? 'code.posterOn' : 'code.posterOff')}
          onPress={() =>
            navigation.navigate(point.acceptsPoster ? 'CheckInPoster' : 'IdentificationPointForm', {
              pointId: point.id,
            })
          }
        />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
