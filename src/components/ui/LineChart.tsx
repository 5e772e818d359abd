import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { toTint, type ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeScope';
import { TEXT_STYLES } from '@/theme/typography';

import { Column, Row } from './Layout';
import { Text } from './Text';

interface ChartPoint {
  x: number;
  y: number;
}

interface LineChartProps<Point extends ChartPoint> {
  /** Names the quantity for screen readers. */
  label: string;
  /** In ascending order of `x`. */
  points: readonly Point[];
  /** A smoothed series. It becomes the strong line, and `points` the faint one. */
  trendPoints?: readonly ChartPoint[];
  formatX: (point: Point) => string;
  formatY: (value: number) => string;
  /** Fixes the vertical scale, which otherwise fits the values. */
  yDomain?: [min: number, max: number];
  /** Adds labeled grid lines. */
  hasAxes?: boolean;
  color?: ColorName;
  height?: number;
}

const INSET = 8;
const AXIS_WIDTH = 52;
const TICK_COUNT = 3;
const DOMAIN_MARGIN = 0.15;

function getDomain(values: number[], marginFraction: number): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const margin = min === max ? 1 : (max - min) * marginFraction;
  return [min - margin, max + margin];
}

/** A line chart that shows the value under a finger. It renders nothing without points. */
export function LineChart<Point extends ChartPoint>({
  label,
  points,
  trendPoints,
  formatX,
  formatY,
  yDomain,
  hasAxes = false,
  color = 'accent',
  height = 120,
}: LineChartProps<Point>) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState<number | null>(null);
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) {
    return null;
  }

  const mainPoints = trendPoints ?? points;
  const yValues = [...points, ...mainPoints].map(({ y }) => y);
  const left = hasAxes ? AXIS_WIDTH : INSET;
  const xScale = scaleLinear(getDomain([firstPoint.x, lastPoint.x], 0), [left, width - INSET]);
  const yScale = scaleLinear(yDomain ?? getDomain(yValues, DOMAIN_MARGIN), [height, INSET]);
  const getX = (point: ChartPoint) => xScale(point.x);
  const getY = (point: ChartPoint) => yScale(point.y);
  const drawLine = line(getX, getY);
  const ticks = hasAxes ? yScale.ticks(TICK_COUNT) : [];

  const findNearestPoint = (x: number) =>
    points.reduce((nearest, point) =>
      Math.abs(getX(point) - x) < Math.abs(getX(nearest) - x) ? point : nearest,
    );
  const markedPoint = touchX === null ? lastPoint : findNearestPoint(touchX);
  const captionPoints =
    touchX === null && points.length > 1 ? [firstPoint, lastPoint] : [markedPoint];
  const captions = captionPoints.map((point) => `${formatX(point)} · ${formatY(point.y)}`);
  const handleTouch = (event: GestureResponderEvent) => setTouchX(event.nativeEvent.locationX);

  return (
    <Column accessible role="img" aria-label={`${label}: ${captions.join(' to ')}`} gap={6}>
      <View
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        onResponderRelease={() => setTouchX(null)}
        onResponderTerminate={() => setTouchX(null)}
        style={{ height }}
      >
        <Svg width={width} height={height} style={styles.drawing}>
          {ticks.map((tick) => (
            <G key={tick} transform={`translate(0 ${yScale(tick)})`}>
              <Line x1={left} x2={width} stroke={colors.outline} />
              <SvgText
                fill={colors.foregroundSubtle}
                fontFamily={TEXT_STYLES.caption.fontFamily}
                fontSize={11}
                y={Math.min(4, height - yScale(tick) - 3)}
              >
                {formatY(tick)}
              </SvgText>
            </G>
          ))}
          <Path d={area(getX, height, getY)(mainPoints) ?? ''} fill={toTint(colors[color])} />
          <G fill="none" stroke={colors[color]} strokeLinecap="round" strokeLinejoin="round">
            {trendPoints && <Path d={drawLine(points) ?? ''} strokeWidth={1.25} opacity={0.4} />}
            <Path d={drawLine(mainPoints) ?? ''} strokeWidth={2.5} />
            {touchX !== null && <Line x1={getX(markedPoint)} x2={getX(markedPoint)} y2={height} />}
          </G>
          <Circle cx={getX(markedPoint)} cy={getY(markedPoint)} r={5} fill={colors[color]} />
        </Svg>
      </View>
      <Row style={[styles.captions, captions.length === 1 && styles.singleCaption]}>
        {captions.map((caption, index) => (
          <Text key={index} variant={touchX === null ? 'caption' : 'captionStrong'}>
            {caption}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
  captions: { flexWrap: 'wrap', rowGap: 0, justifyContent: 'space-between' },
  singleCaption: { justifyContent: 'center' },
});
