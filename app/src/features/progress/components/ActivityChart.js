import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';

import { createStyles, useTheme } from '../../../shared/theme';

export const SERIES_COLORS = { reuses: 'primaryText', loops: 'chartSecondary' };

const CHART_HEIGHT = 120;
const TOP_PADDING = 4;
const BASELINE_Y = 108;
const MARKER_RADIUS = 3.5;
const EMPTY_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.68;

/** The dashed line of the daily target, for use inside an `Svg`. */
export function TargetLine({ width, y }) {
  const { colors } = useTheme();
  return (
    <Line x1={0} x2={width} y1={y} y2={y} stroke={colors.controlBorder} strokeDasharray={[3, 4]} />
  );
}

/**
 * A bar of loops and a bar of successful reuses for each day, under the line of `dailyTarget`.
 * A bar is too narrow for a finger, so a touch anywhere selects the nearest day, which gets a dot.
 */
export function ActivityChart({ days, dailyTarget, selectedIndex, label, onSelect }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  const counts = days.flatMap((day) => [day.loopsCompleted, day.successfulReuses]);
  const unitHeight = (BASELINE_Y - TOP_PADDING) / Math.max(dailyTarget, ...counts);
  const targetY = BASELINE_Y - dailyTarget * unitHeight;
  const columnWidth = width / days.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;

  function selectTouchedDay({ nativeEvent }) {
    const index = Math.floor(nativeEvent.locationX / columnWidth);
    onSelect(Math.min(Math.max(index, 0), days.length - 1));
  }

  function renderBar(index, height, color) {
    if (height === 0) return null;
    const x = index * columnWidth + (columnWidth - barWidth) / 2;
    const radius = Math.min(barWidth, height) / 2;
    return (
      <Rect
        x={x}
        y={BASELINE_Y - height}
        width={barWidth}
        height={height}
        rx={radius}
        fill={colors[color]}
      />
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={selectTouchedDay}
      onResponderRelease={selectTouchedDay}
    >
      <View style={styles.drawing}>
        <Svg width={width} height={CHART_HEIGHT}>
          <Circle
            cx={(selectedIndex + 0.5) * columnWidth}
            cy={CHART_HEIGHT - MARKER_RADIUS}
            r={MARKER_RADIUS}
            fill={colors.heading}
          />
          <TargetLine width={width} y={targetY} />
          {days.map((day, index) => (
            <G key={day.date}>
              {renderBar(index, EMPTY_BAR_HEIGHT, 'track')}
              {renderBar(index, day.loopsCompleted * unitHeight, SERIES_COLORS.loops)}
              {renderBar(index, day.successfulReuses * unitHeight, SERIES_COLORS.reuses)}
            </G>
          ))}
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  // `locationX` is relative to the touched view, which must be the chart and not a bar.
  drawing: { height: CHART_HEIGHT, pointerEvents: 'none' },
}));
