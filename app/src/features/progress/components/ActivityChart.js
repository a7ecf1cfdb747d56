import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { createStyles, useTheme } from '../../../shared/theme';

export const SERIES_COLORS = { reuses: 'primaryText', loops: 'chartSecondary' };

const CHART_HEIGHT = 116;
const VERTICAL_PADDING = 4;
const EMPTY_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.68;

/**
 * A bar of loops and a bar of successful reuses for each day, under the line of `dailyTarget`.
 * A bar is too narrow for a finger, so a touch anywhere selects the nearest day.
 */
export function ActivityChart({ days, dailyTarget, selectedIndex, label, onSelect }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  const counts = days.flatMap((day) => [day.loopsCompleted, day.successfulReuses]);
  const unitHeight = (CHART_HEIGHT - 2 * VERTICAL_PADDING) / Math.max(dailyTarget, ...counts);
  const baseline = CHART_HEIGHT - VERTICAL_PADDING;
  const targetY = baseline - dailyTarget * unitHeight;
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
        y={baseline - height}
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
          <Rect
            x={selectedIndex * columnWidth + 0.5}
            y={0.5}
            width={Math.max(columnWidth - 1, 0)}
            height={CHART_HEIGHT - 1}
            rx={columnWidth / 2}
            fill={colors.headingTint}
            stroke={colors.controlBorder}
          />
          <Line
            x1={0}
            x2={width}
            y1={targetY}
            y2={targetY}
            stroke={colors.controlBorder}
            strokeDasharray={[3, 4]}
          />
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
