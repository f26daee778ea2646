import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { colors, space } from '@/constants/theme';
import type { SkillRating } from '@/types/records';
import { daysBetween } from '@/utils/wall-clock';

export const GRID_RATINGS = [5, 3, 1];

const INSET = space.xs;
const RATINGS_READ_OUT = 8;

interface Props {
  /** Oldest first, and never empty. */
  history: readonly SkillRating[];
  width: number;
  height: number;
}

/** Ratings from 1 to 5, spaced by their dates. */
export function TrendLine({ history, width, height }: Props): ReactNode {
  const latest = history.at(-1)!;
  const days = daysBetween(history[0]!.date, latest.date) || 1;
  const xOf = (date: string): number =>
    width - INSET - (daysBetween(date, latest.date) / days) * (width - 2 * INSET);
  const yOf = (rating: number): number => INSET + ((5 - rating) / 4) * (height - 2 * INSET);
  const recent = history.slice(-RATINGS_READ_OUT).map(({ rating }) => rating);
  return (
    <View accessible role="img" aria-label={`${latest.name} trend: ${recent.join(', ')}`}>
      <Svg width={width} height={height}>
        {GRID_RATINGS.map((rating) => (
          <Line key={rating} x1={0} x2={width} y1={yOf(rating)} y2={yOf(rating)} stroke={colors.raised} />
        ))}
        <Polyline
          points={history.map(({ date, rating }) => `${xOf(date)},${yOf(rating)}`).join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={xOf(latest.date)} cy={yOf(latest.rating)} r={INSET} fill={colors.accent} />
      </Svg>
    </View>
  );
}
