import { scaleBand, scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import type { MetricSeries } from '@/rules/recovery/metricSeries';
import { useTheme } from '@/theme/ThemeScope';

interface DailyBarsProps {
  series: MetricSeries;
  markedIndex: number;
  /** Reports the day under a finger, and null when it lifts. */
  onTouch: (index: number | null) => void;
}

const HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;

/** One bar per day. With a baseline, bars rise above it or hang below it. */
export function DailyBars({ series: { points, baseline }, markedIndex, onTouch }: DailyBarsProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const origin = baseline ?? 0;
  const values = points.map(({ value = origin }) => value);
  const xScale = scaleBand(
    points.map((_, index) => index),
    [0, width],
  )
    .paddingInner(0.36)
    .paddingOuter(0.18);
  const yScale = scaleLinear(
    [Math.min(origin, ...values), Math.max(origin, ...values)],
    [HEIGHT - MIN_BAR_HEIGHT / 2, MIN_BAR_HEIGHT / 2],
  );
  const originY = yScale(origin);

  function reportTouch({ nativeEvent }: GestureResponderEvent) {
    const index = Math.floor(nativeEvent.locationX / xScale.step());
    onTouch(points[index] ? index : null);
  }

  return (
    <View
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={reportTouch}
      onResponderMove={reportTouch}
      onResponderRelease={() => onTouch(null)}
      onResponderTerminate={() => onTouch(null)}
    >
      <Svg width={width} height={HEIGHT} style={styles.drawing}>
        {points.map(({ localDate, value }, index) => {
          const valueY = yScale(value ?? origin);
          const barHeight = Math.max(Math.abs(valueY - originY), MIN_BAR_HEIGHT);
          return (
            <Rect
              key={localDate}
              x={xScale(index)}
              y={(valueY + originY - barHeight) / 2}
              width={xScale.bandwidth()}
              height={barHeight}
              rx={Math.min(4, barHeight / 2)}
              fill={value === undefined ? colors.outline : colors.accent}
              opacity={index === markedIndex ? 1 : 0.38}
            />
          );
        })}
        {baseline !== undefined && (
          <Line
            x2={width}
            y1={originY}
            y2={originY}
            stroke={colors.foregroundSubtle}
            strokeDasharray={[3, 4]}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
