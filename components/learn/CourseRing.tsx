import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/Progress';
import { describeProgress, type Standing } from '@/utils/learn/progress';

const ICON_SHARE = 0.4;

/** By course id. A course published after this release gets the book. */
const COURSE_ICONS = new Map<string, IconName>([
  ['planning-a-practice', 'clipboard'],
  ['safety-and-safeguarding', 'shield'],
  ['teaching-and-feedback', 'message-circle'],
  ['games-based-coaching', 'target'],
  ['growth-and-age', 'trending-up'],
  ['working-with-parents', 'heart'],
  ['season-planning', 'calendar'],
  ['training-load', 'activity'],
  ['leading-assistants', 'users'],
]);

export function CourseRing({ standing, size = 52 }: { standing: Standing; size?: number }): ReactNode {
  const color = standing.nextLesson ? 'accent' : 'good';
  const icon = standing.nextLesson ? (COURSE_ICONS.get(standing.course.id) ?? 'book-open') : 'check';
  return (
    <ProgressRing progress={standing.share} label={describeProgress(standing)} color={color} size={size}>
      <Icon name={icon} color={color} size={Math.round(size * ICON_SHARE)} />
    </ProgressRing>
  );
}
