import type { ReactNode } from 'react';
import { useLessonMarkdown } from '@/components/learn/use-lesson-markdown';
import { Spinner } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';

const MARKDOWN_MARKS = /^[#>]+ ?|\*\*/gm;

export function LessonBody({ body }: { body: string }): ReactNode {
  const { data: renderer, isError } = useLessonMarkdown();
  if (renderer) return <renderer.LessonMarkdown body={body} />;
  // A browser that went offline before it had stored the renderer still has the words.
  return isError ? (
    <Text color="prose">{body.replace(MARKDOWN_MARKS, '')}</Text>
  ) : (
    <Spinner label="Opening the lesson" />
  );
}
