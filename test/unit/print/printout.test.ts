import { htmlEscape } from 'escape-goat';
import { expect, it } from 'vitest';
import { STARTER_DRILLS } from '@/content/drills';
import { HOUR_PLAN, planOf } from '@/test/unit/practice/plans';
import {
  blockOf,
  MARKED_DRILL,
  MARKED_PLAN,
  MARKED_SOURCES,
  MARKUP,
  SOURCES,
} from '@/test/unit/print/samples';
import { legendHtml } from '@/utils/diagram/svg-text';
import { newDrillFields } from '@/utils/drill/new-drill';
import { formatTime } from '@/utils/format';
import { drillPrintout } from '@/utils/print/drill-printout';
import { usualPaper } from '@/utils/print/paper';
import { planPrintout } from '@/utils/print/plan-printout';

const [drill] = STARTER_DRILLS;
const steps = Object.values(drill.steps);
const htmlOf = (plan, sources = {}) => planPrintout(plan, { ...SOURCES, ...sources }, 'A4').html;

it('gives each block and rotation its clock time', () => {
  const html = htmlOf(HOUR_PLAN);
  for (const time of ['18:10', '18:25', '18:29', '18:33', '18:37', '18:55', '19:00'])
    expect(html).toContain(formatTime(time));
});

it("shows a block's diagram, legend and coaching points", () => {
  const html = htmlOf(planOf([blockOf(drill)]));
  for (const part of [
    '<figure',
    legendHtml(drill.court.surface, steps),
    ...drill.coachingPoints.map((point) => htmlEscape(point)),
  ])
    expect(html).toContain(part);
});

it('draws no court for a drill that is only words, or is gone', () => {
  const drills = new Map([['words', newDrillFields('Soccer', null)]]);
  expect(htmlOf(planOf([{ drillId: 'words' }, { drillId: 'gone' }]), { drills })).not.toContain('<svg');
});

it('has a roll call only if asked, and puts only those who are IN in groups', () => {
  expect(htmlOf(HOUR_PLAN, { athletes: [] })).not.toContain('Roll call');
  const html = htmlOf(HOUR_PLAN);
  expect([html.match(/Ava Martinez/g).length, html.match(/Dev Martinez/g).length]).toEqual([2, 1]);
});

it('leaves out private notes', () => {
  const html = htmlOf({ ...HOUR_PLAN, wrapUpNote: 'Ben was limping', teamNote: 'Bring water' });
  expect(html).toContain('Bring water');
  expect(html).not.toMatch(/limping|Door code/);
});

it('prints every step of a single drill', () => {
  const { html } = drillPrintout(drill, 'Letter');
  expect(html.match(/<figure/g)).toHaveLength(steps.length);
  for (const { caption } of steps) expect(html).toContain(htmlEscape(caption));
});

it('escapes markup in every field', () => {
  for (const html of [htmlOf(MARKED_PLAN, MARKED_SOURCES), drillPrintout(MARKED_DRILL, 'A4').html]) {
    expect(html).toContain(htmlEscape(MARKUP));
    expect(html).not.toContain('<img');
  }
});

it("starts with the region's paper", () => {
  expect(['US', 'CA', 'DE', null].map(usualPaper)).toEqual(['Letter', 'Letter', 'A4', 'A4']);
});
