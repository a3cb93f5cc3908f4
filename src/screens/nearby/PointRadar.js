import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { colors, radii, sizes, spacing } from '../../constants/theme.js';
import { createRadarLayout } from './radarLayout.js';
import { getPointIcon, usePointText } from './usePointText.js';

const HEIGHT = 196;

function Rings({ width, ringSpacing }) {
  const center = { cx: width / 2, cy: HEIGHT / 2 };
  const ringCount = Math.floor(Math.hypot(center.cx, center.cy) / ringSpacing);
  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      {Array.from({ length: ringCount }, (_, index) => (
        <Circle
          key={index}
          {...center}
          r={(index + 1) * ringSpacing}
          fill="none"
          stroke={colors.primary}
          strokeOpacity={0.14}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}

function Pin({ pin: { point, x, y }, origin, onSelect }) {
  const { describeOffset } = usePointText();
  const style = [styles.target, { transform: [{ translateX: x }, { translateY: y }] }];
  const marker = (
    <View style={styles.marker}>
      <Icon name={getPointIcon(point)} size={17} color="onDark" />
    </View>
  );
  if (!onSelect) return <View style={style}>{marker}</View>;
  return (
    <Touchable
      aria-label={`${point.name}, ${describeOffset(origin, point)}`}
      onPress={() => onSelect(point)}
      style={style}
    >
      {marker}
    </Touchable>
  );
}

function RadarContent({ origin, points, width, onSelect }) {
  const { t } = useTranslation('nearby');
  const { formatDistance } = usePointText();
  const { pins, ringMeters, ringSpacing } = createRadarLayout({
    origin,
    points,
    width,
    height: HEIGHT,
  });
  return (
    <>
      <Rings width={width} ringSpacing={ringSpacing} />
      <View aria-hidden style={styles.compass}>
        <Icon name="navigation" size={13} color="textMuted" />
        <AppText variant="tiny" color="textMuted">
          {t('radar.north')}
        </AppText>
      </View>
      {pins.length > 0 && (
        <View aria-hidden style={styles.scale}>
          <AppText variant="tiny" color="textMuted">
            {formatDistance(ringMeters)}
          </AppText>
          <View style={[styles.scaleBar, { width: ringSpacing }]} />
        </View>
      )}
      {pins.map((pin) => (
        <Pin key={pin.point.id} pin={pin} origin={origin} onSelect={onSelect} />
      ))}
      <View style={styles.origin} />
    </>
  );
}

/** Draws the direction and distance of `points` around `origin`. */
export function PointRadar(props) {
  const { t } = useTranslation('nearby');
  const [width, setWidth] = useState(0);
  return (
    <View
      role="group"
      aria-label={t('radar.label')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > 0 && <RadarContent {...props} width={width} />}
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' };
const outlined = { borderRadius: radii.pill, borderWidth: 2, borderColor: colors.surface };

const styles = StyleSheet.create({
  frame: {
    ...centered,
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  target: {
    ...centered,
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  marker: { ...centered, ...outlined, width: 32, height: 32, backgroundColor: colors.accentText },
  origin: {
    ...outlined,
    position: 'absolute',
    width: 16,
    height: 16,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
  compass: { ...centered, position: 'absolute', top: spacing.sm, right: spacing.md },
  scale: { position: 'absolute', bottom: spacing.sm, left: spacing.md },
  scaleBar: { height: 4, borderWidth: 1, borderTopWidth: 0, borderColor: colors.textMuted },
});
