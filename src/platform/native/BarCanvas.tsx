import { Canvas, DashPathEffect, Line, RoundedRect, vec } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { BarCanvasProps } from '../services';

const CORNER_RADIUS = 4;
/** A bar with a ratio of 0 stays visible as a baseline mark. */
const MIN_BAR_HEIGHT = 2;
const LINE_WIDTH = 1;
const DASH_INTERVALS = [4, 4];

export function BarCanvas({ width, height, gap, bars, dashedLine }: BarCanvasProps): ReactElement {
  const barWidth = (width - gap * (bars.length - 1)) / bars.length;
  const lineY = Math.max(height * (1 - (dashedLine?.ratio ?? 0)), LINE_WIDTH / 2);

  return (
    <Canvas style={{ width, height }}>
      {bars.map((bar, index) => {
        const barHeight = Math.max(height * bar.ratio, MIN_BAR_HEIGHT);
        return (
          <RoundedRect
            key={index}
            x={index * (barWidth + gap)}
            y={height - barHeight}
            width={barWidth}
            height={barHeight}
            r={CORNER_RADIUS}
            color={bar.color}
          />
        );
      })}
      {dashedLine && (
        <Line
          p1={vec(0, lineY)}
          p2={vec(width, lineY)}
          color={dashedLine.color}
          style="stroke"
          strokeWidth={LINE_WIDTH}
        >
          <DashPathEffect intervals={DASH_INTERVALS} />
        </Line>
      )}
    </Canvas>
  );
}
