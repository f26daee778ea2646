import { htmlEscape } from 'escape-goat';
import {
  COLOR_PALETTE,
  type Ink,
  LEGEND_PALETTE,
  type Palette,
  PRINT_PALETTE,
  WEB_DIAGRAM_FONT,
} from '@/constants/diagram';
import type { Surface } from '@/constants/sports';
import type { Court } from '@/types/drill';
import { stepDrawing } from '@/utils/diagram/drawing';
import { lineSample } from '@/utils/diagram/line-primitives';
import { type Drawing, type Primitive, rounded } from '@/utils/diagram/primitives';
import type { Scene } from '@/utils/diagram/scene';
import { lineKindsUsed, lineStyle } from '@/utils/diagram/vocabulary';

interface SvgOptions {
  /** Black on white. */
  readonly isPrint?: boolean;
  readonly isSideways?: boolean;
  /** The picture's accessible name. */
  readonly label?: string;
}

type Attributes = Record<string, string | number | undefined>;

function element(name: string, attributes: Attributes, markup: string = ''): string {
  const written = Object.entries(attributes).map(([key, value]) =>
    value === undefined ? '' : ` ${key}="${htmlEscape(String(value))}"`,
  );
  return `<${name}${written.join('')}>${markup}</${name}>`;
}

function paint(primitives: readonly Primitive[], palette: Palette): string {
  const color = (ink?: Ink): string | undefined => ink && palette[ink];
  const paintOne = (shape: Primitive): string => {
    switch (shape.kind) {
      case 'group':
        return element('g', { transform: shape.transform }, paint(shape.children, palette));
      case 'text':
        return element(
          'text',
          { y: shape.y, 'font-size': shape.size, fill: color(shape.fill) },
          htmlEscape(shape.text),
        );
      case 'path':
        return element('path', {
          d: shape.d,
          fill: color(shape.fill),
          stroke: color(shape.stroke),
          'stroke-width': shape.width,
          'stroke-dasharray': shape.dash,
        });
    }
  };
  return primitives.map(paintOne).join('');
}

const INHERITED: Attributes = {
  fill: 'none',
  'stroke-linecap': 'round',
  'stroke-linejoin': 'round',
  'font-family': WEB_DIAGRAM_FONT,
  'font-weight': 'bold',
  'text-anchor': 'middle',
};

function svgOf(drawing: Drawing, palette: Palette, attributes: Attributes): string {
  const size = { width: rounded(drawing.width), height: rounded(drawing.height) };
  // The inner element cuts off the rest of the court, whatever shape a page's CSS gives the outer one.
  const clipped = element('svg', { ...size, ...INHERITED }, paint(drawing.primitives, palette));
  return element(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      viewBox: `0 0 ${size.width} ${size.height}`,
      ...size,
      ...attributes,
    },
    clipped,
  );
}

/** One step as SVG markup that is safe to put in a page. */
export function diagramSvg(
  court: Court,
  step: Scene,
  { isPrint, isSideways, label = 'Drill diagram' }: SvgOptions = {},
): string {
  return svgOf(stepDrawing(court, step, isSideways), isPrint ? PRINT_PALETTE : COLOR_PALETTE, {
    role: 'img',
    'aria-label': label,
  });
}

/** A `span` for each kind of line that the steps use: a sample in the page's text colour, then its name. */
export function legendHtml(surface: Surface, steps: readonly Scene[]): string {
  const entries = lineKindsUsed(steps).map((kind) => {
    const sample = svgOf(lineSample(surface, kind), LEGEND_PALETTE, { 'aria-hidden': 'true' });
    return element('span', {}, sample + lineStyle(surface, kind).word);
  });
  return entries.join('');
}
