import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { ListRow } from '@/components/ui/List';
import type { Lesson } from '@/types/content';

type Tool = NonNullable<Lesson['tool']>;

// The tabs lie under the lesson, so they are returned to rather than opened a second time.
const TOOLS: Record<Tool, ComponentProps<typeof ListRow>> = {
  plans: {
    icon: 'clipboard',
    title: 'Open Plans',
    subtitle: 'Try it on your next practice',
    onPress: () => router.dismissTo('/plans'),
  },
  drills: {
    icon: 'edit-3',
    title: 'Open the Drill Library',
    subtitle: 'Try it on a drill of your own',
    onPress: () => router.push('/drills'),
  },
  season: {
    icon: 'calendar',
    title: 'Open Season',
    subtitle: 'Try it on your own season',
    onPress: () => router.dismissTo('/season'),
  },
  connect: {
    icon: 'users',
    title: 'Open Connect',
    subtitle: 'Try it with your team',
    onPress: () => router.dismissTo('/connect'),
  },
};

export function LessonTool({ tool }: { tool: Tool }): ReactNode {
  return <ListRow standalone {...TOOLS[tool]} />;
}
