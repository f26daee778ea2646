import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import { chromium } from '@playwright/test';
import { htmlEscape } from 'escape-goat';
import { SURFACES } from '@/constants/sports';
import { DRILL_FOLDERS } from '@/dev/drill-folders';
import type { StarterDrill } from '@/types/content';
import type { Court } from '@/types/drill';
import { parseDiagram } from '@/utils/diagram/notation/parse';
import { diagramProblems } from '@/utils/diagram/problems';
import { spotsOf } from '@/utils/diagram/spots';
import { diagramSvg, legendHtml } from '@/utils/diagram/svg-text';
import { lineKindsOf } from '@/utils/diagram/vocabulary';
import { inOrder } from '@/utils/edits/ordered-items';

const SUBJECTS = [...Object.keys(DRILL_FOLDERS), 'courts', 'spots'];
const USAGE = `Usage: npm run contact-sheet -- <${SUBJECTS.join('|')}> OUT_DIR [id-filter[,id-filter…]]`;
const ROWS_PER_SHEET = 4;
const SPOT_MAP_ZOOM = 2.1;

const STYLE = `<style>
  body { margin: 0; font: 14px/1.35 Arial, sans-serif }
  section { display: flex; gap: 12px; padding: 10px; border-bottom: 2px solid; align-items: start }
  article { flex: 0 0 440px; white-space: pre-line } h3, p, figure { margin: 0 0 4px }
  figure { position: relative; width: min-content } mark { display: block }
  .steps, .legend { display: flex; flex-wrap: wrap; gap: 0 12px } .legend span { display: flex; gap: 4px }
  .spot { position: absolute; font-size: 5px; white-space: pre; text-align: center; translate: -50% -3px }
</style>`;

function drillRow(drill: StarterDrill): string {
  const { court, ages, players } = drill;
  const steps = inOrder(drill.steps);
  const facts = [
    drill.id,
    drill.kind,
    `intensity ${drill.intensity}`,
    `${drill.minutes} min`,
    `ages ${ages?.min}–${ages?.max}`,
    `${players?.min}–${players?.max} players`,
    ...drill.tags,
    ...drill.equipment,
  ];
  const paragraphs = [
    facts.join(' · '),
    ...drill.description.split('\n\n'),
    ...drill.coachingPoints.map((point) => `• ${point}`),
  ];
  const words =
    htmlEscape`<h3>${drill.name}</h3>` + paragraphs.map((text) => htmlEscape`<p>${text}</p>`).join('');
  const figures = steps.map((step) => {
    const problems = diagramProblems(court, step).map((problem) => htmlEscape`<mark>${problem}</mark>`);
    return `<figure>${diagramSvg(court, step)}${htmlEscape(step.caption)}${problems.join('')}</figure>`;
  });
  const legend = `<div class="legend">${legendHtml(court.surface, steps)}</div>`;
  return `<article>${words}${legend}</article><div class="steps">${figures.join('')}</div>`;
}

/** Every object and every line of the sport, in colour and for print. */
function samplers(court: Court): string {
  const kinds = lineKindsOf(court.surface);
  const steps = parseDiagram(
    court,
    `step
    A1 at 50,62 with ball
    A2 at 85,45
    A10 at 15,62
    A4 at 30,78
    B1 at 42,48 facing down
    BGK at 85,78
    coach at 12,90
    cones at 15,40 22,30
    goal at 36,90 facing up
    net at 72,90
    text "10 m apart" at 58,72
    A1 pass A2
    A2 dribble 66,26
    A2 shoot 50,12
    A10 run 36,20 via 24,44 13,29
    ${kinds.includes('screen') ? 'A4 screen B1' : ''}
    ${kinds.includes('backward') ? 'BGK backward 85,54' : ''}`,
  );
  const caption = `${court.surface} ${court.view}<div class="legend">${legendHtml(court.surface, steps)}</div>`;
  return [false, true]
    .map((isPrint) => `<figure>${diagramSvg(court, steps[0]!, { isPrint })}${caption}</figure>`)
    .join('');
}

function spotMap(court: Court): string {
  const labels = [...spotsOf(court)].map(
    ([name, { x, y }]) => `<b class="spot" style="left:${x}px;top:${y}px">●\n${name}</b>`,
  );
  return `<figure style="zoom:${SPOT_MAP_ZOOM}">${diagramSvg(court, { objects: [], lines: [] })}${labels.join('')}</figure>`;
}

async function rowsOf(subject: string, filter: string): Promise<string[]> {
  const isWanted = (id: string): boolean => filter.split(',').some((part) => id.includes(part));
  const loadDrills = DRILL_FOLDERS[subject];
  if (loadDrills) return (await loadDrills()).filter(({ id }) => isWanted(id)).map(drillRow);
  const draw = subject === 'spots' ? spotMap : samplers;
  return SURFACES.filter(isWanted).map(
    (surface) => draw({ surface, view: 'full' }) + draw({ surface, view: 'half' }),
  );
}

async function main([subject = '', outDir, filter = '']: string[]): Promise<void> {
  if (!SUBJECTS.includes(subject) || !outDir) throw new Error(USAGE);
  const rows = await rowsOf(subject, filter);
  if (rows.length === 0) throw new Error(`Nothing in ${subject} matches "${filter}".`);

  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage({ viewport: { width: 1580, height: 300 } });
    for (let sheet = 1; rows.length > 0; sheet += 1) {
      const sections = rows
        .splice(0, subject === 'spots' ? 1 : ROWS_PER_SHEET)
        .map((row) => `<section>${row}</section>`);
      const path = resolve(outDir, `${subject}-${sheet}.png`);
      await page.setContent(`<!doctype html>${STYLE}${sections.join('')}`);
      await page.screenshot({ path, fullPage: true });
      console.log(path);
    }
  } finally {
    await browser.close();
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
