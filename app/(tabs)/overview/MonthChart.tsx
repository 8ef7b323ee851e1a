import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { Defs, LinearGradient, Rect, Stop, Text as SvgText } from 'react-native-svg';

import { fontFamilies } from '@/app/config/fonts';
import { formatMonthInitial } from '@/app/config/locale';
import { useAppTheme } from '@/app/config/theme';
import { overviewText } from '@/constants/text/overview';

import type { MonthCount } from './useMonthCounts';

/** What BarChart reserves above and below the bars. */
const VERTICAL_PADDING = 52;
const LABEL_FONT_SIZE = 12;
/** Keeps adjacent labels apart at 320 pt. */
const THREE_DIGIT_FONT_SIZE = 10;
const LABEL_GAP = 5;
const BAR_RADIUS = 5;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 66;
/** Low counts get a low chart, so that a first record is not drawn like a full month. */
const MAX_HEIGHT_PER_COUNT = 10;

export function MonthChart({ monthCounts }: { monthCounts: MonthCount[] }) {
  const { colors } = useAppTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const maxCount = Math.max(...monthCounts.map(({ count }) => count));
  const chartHeight = VERTICAL_PADDING + Math.min(MAX_BAR_HEIGHT, maxCount * MAX_HEIGHT_PER_COUNT);

  function renderBar({ bar }: BarChartRenderBarProps) {
    const { isEmpty, countText } = monthCounts[bar.dataIndex] ?? {};
    const height = Math.max(bar.height, MIN_BAR_HEIGHT);
    const top = bar.baselineY - height;
    return (
      <>
        {bar.dataIndex === 0 && (
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.primary} />
              <Stop offset="1" stopColor={colors.chartBase} />
            </LinearGradient>
          </Defs>
        )}
        <Rect
          x={bar.x}
          y={top}
          width={bar.width}
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={bar.value > 0 ? `url(#${gradientId})` : colors.outlineVariant}
        />
        {!isEmpty && (
          <SvgText
            x={bar.x + bar.width / 2}
            y={top - LABEL_GAP}
            textAnchor="middle"
            fontFamily={fontFamilies.label}
            fontSize={maxCount < 100 ? LABEL_FONT_SIZE : THREE_DIGIT_FONT_SIZE}
            fill={colors.onSurface}
          >
            {countText}
          </SvgText>
        )}
      </>
    );
  }

  return (
    <View
      style={[styles.chart, { height: chartHeight }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          accessibilityLabel={overviewText.formatChartLabel(
            monthCounts.map(({ accessibilityLabel }) => accessibilityLabel),
          )}
          data={monthCounts.map(({ month, count }) => ({ month, count }))}
          xKey="month"
          yKey="count"
          width={width}
          height={chartHeight}
          yDomain={[0, maxCount]}
          barWidthRatio={0.82}
          labelStrategy="show"
          showHorizontalGridLines={false}
          showYAxisLabels={false}
          formatXLabel={(month) => formatMonthInitial(String(month))}
          // BarChart reserves the width of the y-axis labels even when they are hidden.
          formatYLabel={() => ''}
          renderBar={renderBar}
          theme={{
            background: 'none',
            plotBackground: 'none',
            mutedText: colors.onSurfaceVariant,
            typography: { fontFamily: fontFamilies.body, axisLabelSize: LABEL_FONT_SIZE },
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel BarChart's fixed padding, which aligns the bars with the text.
  chart: { marginLeft: -14, marginRight: -18, marginBottom: -10 },
});
