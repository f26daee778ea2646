import type { Court, DrillFields, Step } from '@/types/drill';
import { canvasOf, fitCanvas } from '@/utils/diagram/canvas';
import { diagramSvg, legendHtml } from '@/utils/diagram/svg-text';
import { drawnSteps } from '@/utils/practice/drawn-steps';
import { type Content, type Markup, tag } from '@/utils/print/markup';

/** In points. */
export interface Box {
  readonly width: number;
  readonly height: number;
}

/** Points to a canvas unit. Below this, the numbers on players can't be read. */
const SMALLEST_ZOOM = 0.22;

export function stepFigure(court: Court, step: Step, box: Box, caption: Content): Markup {
  const { zoom, isSideways } = fitCanvas(court, box.width, box.height, true);
  const width = Math.floor(canvasOf(court)[isSideways ? 'height' : 'width'] * zoom);
  const svg = diagramSvg(court, step, { isPrint: true, isSideways });
  return {
    html: `<figure style="width:${width}pt">${svg}${caption ? tag('figcaption', caption).html : ''}</figure>`,
  };
}

/** As many of the first steps as fit side by side and stay readable, marked "1/4" and so on. */
export function stepStrip(drill: DrillFields, { width, height }: Box): Content {
  const steps = drawnSteps(drill);
  const shown = steps.filter(
    (_, index) =>
      index === 0 || fitCanvas(drill.court, width / (index + 1), height, true).zoom >= SMALLEST_ZOOM,
  );
  const box = { width: width / shown.length, height };
  const figures = shown.map((step, index) =>
    stepFigure(drill.court, step, box, steps.length > 1 && `${index + 1}/${steps.length}`),
  );
  return figures.length > 0 && tag('div.steps', figures);
}

/** Each drill has its own, since a solid line is a run on one surface and a pass on another. */
export function legend(drill: DrillFields): Content {
  const html = legendHtml(drill.court.surface, drawnSteps(drill));
  return html !== '' && tag('div.legend', { html });
}
