import { useState } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  G,
  Line,
  Polyline,
  Text as SvgText,
} from 'react-native-svg';
import { Card, Section, Text } from '..';
import { useTheme } from '../../context/ColorSchemeProvider';
import { formatDate, formatMonth } from '../../domain/dates';
import { MEASUREMENT_KINDS } from '../../domain/measurementKinds';
import {
  evaluateMeasurement,
  formatLimit,
  formatResult,
} from '../../domain/measurements';
import { FONTS } from '../../theme/tokens';

const HEIGHT = 132;
const PLOT = { top: 26, bottom: 102, inset: 30 };
const MIN_POINT_SPACING = 52;

function layOutPoints(points, limit, width) {
  const plotWidth = width - 2 * PLOT.inset;
  const visiblePoints = points.slice(
    -(Math.floor(plotWidth / MIN_POINT_SPACING) + 1),
  );
  const maxValue =
    Math.max(limit ?? 0, ...visiblePoints.map(({ value }) => value)) || 1;
  const getY = value =>
    PLOT.bottom - (value / maxValue) * (PLOT.bottom - PLOT.top);
  const getFraction = index =>
    visiblePoints.length === 1 ? 0.5 : index / (visiblePoints.length - 1);
  return {
    limitY: limit && getY(limit),
    markers: visiblePoints.map((point, index) => ({
      point,
      x: PLOT.inset + plotWidth * getFraction(index),
      y: getY(point.value),
    })),
  };
}

function Plot({ points, limit, width }) {
  const { colors } = useTheme();
  const { limitY, markers } = layOutPoints(points, limit, width);
  const labelProps = { fontSize: 12, textAnchor: 'middle' };

  return (
    <Svg width={width} height={HEIGHT}>
      {limit !== null && (
        <Line
          x1={0}
          x2={width}
          y1={limitY}
          y2={limitY}
          stroke={colors.failBorder}
          strokeDasharray="4 4"
        />
      )}
      <Polyline
        points={markers.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.indicator}
        strokeWidth={2.5}
      />
      {markers.map(({ point, x, y }) => {
        const isFailed = evaluateMeasurement(point) === 'fail';
        return (
          <G key={point.id}>
            <Circle
              cx={x}
              cy={y}
              r={5}
              fill={isFailed ? colors.failBorder : colors.indicator}
            />
            <SvgText
              {...labelProps}
              x={x}
              y={y - 11}
              fontFamily={FONTS.semibold}
              fill={isFailed ? colors.fail : colors.text}
            >
              {isFailed ? `${point.result} Fail` : point.result}
            </SvgText>
            <SvgText
              {...labelProps}
              x={x}
              y={HEIGHT - 6}
              fontFamily={FONTS.regular}
              fill={colors.textSecondary}
            >
              {formatMonth(point.testedAt)}
            </SvgText>
          </G>
        );
      })}
    </Svg>
  );
}

/** Charts one of listReadingSeries against its latest limit, as many points as fit. */
export function ReadingChart({ series: { kind, points } }) {
  const { tw } = useTheme();
  const [width, setWidth] = useState(0);
  const title = `${MEASUREMENT_KINDS[kind].label} history`;
  const limit = points.findLast(point => point.limit !== null)?.limit ?? null;
  const summary = points
    .map(point => `${formatResult(point)} on ${formatDate(point.testedAt)}`)
    .join(', ');

  return (
    <Section title={title}>
      <Card style={tw`px-3.5 pt-3 pb-2`}>
        <Text variant="secondary">
          Limit {formatLimit({ kind, limit })}
          {limit !== null && ' (dashed line)'}
        </Text>
        <View
          accessible
          role="img"
          aria-label={`${title}: ${summary}`}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{ height: HEIGHT }}
        >
          {width > 0 && <Plot points={points} limit={limit} width={width} />}
        </View>
      </Card>
    </Section>
  );
}
