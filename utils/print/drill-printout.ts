import type { DrillFields } from '@/types/drill';
import { drillFacts } from '@/utils/drill/drill-facts';
import { drillName } from '@/utils/drill/new-drill';
import { joinFacts } from '@/utils/format';
import { drawnSteps } from '@/utils/practice/drawn-steps';
import { type Box, legend, stepFigure } from '@/utils/print/figures';
import { bullets, type Content, paragraph, tag } from '@/utils/print/markup';
import type { Paper, Printout } from '@/utils/print/paper';
import { printout } from '@/utils/print/printout';

/** One, two or three across. */
function boxFor(stepCount: number): Box {
  if (stepCount === 1) return { width: 530, height: 330 };
  if (stepCount === 2) return { width: 260, height: 330 };
  return stepCount === 4 ? { width: 260, height: 180 } : { width: 170, height: 255 };
}

const titled = (title: string, content: Content): Content => content && [tag('h2', title), content];

export function drillPrintout(drill: DrillFields, paper: Paper): Printout {
  const steps = drawnSteps(drill);
  const figures = steps.map((step, index) =>
    stepFigure(drill.court, step, boxFor(steps.length), [
      steps.length > 1 && tag('b', `Step ${index + 1}: `),
      step.caption,
    ]),
  );
  const body = tag(
    'main.drill',
    tag('div.gallery', figures),
    legend(drill),
    titled(
      'Description',
      drill.description.trim() && drill.description.split(/\n{2,}/).map((words) => paragraph(words)),
    ),
    titled('Coaching points', bullets(drill.coachingPoints)),
    titled('Equipment', bullets(drill.equipment)),
  );
  return printout(drillName(drill), joinFacts(drill.sport, ...drillFacts(drill)), paper, body);
}
