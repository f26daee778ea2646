import { describe, expect, it } from 'vitest';
import { asRecord, make } from '@/test/support/records';
import { errorsOf } from '@/test/unit/season/schedule-fixtures';
import { dayCount } from '@/utils/season/date-range';
import { addUsualPhases, newPhaseFields, phaseSchemaWithin } from '@/utils/season/phases';
import { byRelevance, describeProgress, seasonSchemaAround } from '@/utils/season/seasons';
import { plusDays } from '@/utils/wall-clock';

const season = asRecord(make('seasons', 'season'));
const january = asRecord(make('phases', 'january'));

describe('phases', () => {
  const outside = expect.stringContaining('must fall within the season');
  it.each([
    ['2027-01-01', '2027-06-30', {}],
    ['2027-03-01', '2027-03-01', {}],
    ['2027-03-02', '2027-03-01', { endDate: 'must be on or after the start date' }],
    ['2026-12-31', '2027-03-01', { startDate: outside }],
    ['2027-03-01', '2027-07-01', { endDate: outside }],
  ])('from %s to %s', (startDate, endDate, errors) => {
    expect(errorsOf(phaseSchemaWithin(season), { ...january, startDate, endDate })).toEqual(errors);
  });

  it('the usual three are valid in a season of any length, and fill it with no gap', () => {
    for (let days = 1; days <= 120; days += 1) {
      const sized = { ...season, endDate: plusDays(season.startDate, days - 1) };
      const phases = addUsualPhases(sized).map(({ fields }) => fields);
      expect(phases.map((phase) => errorsOf(phaseSchemaWithin(sized), phase))).toEqual([{}, {}, {}]);
      if (days >= 4) expect(phases.reduce((sum, phase) => sum + dayCount(phase), 0)).toBe(days);
    }
  });

  it('a new one starts after the last, and never past the season', () => {
    expect(newPhaseFields(season, [january]).startDate).toBe('2027-02-01');
    expect(newPhaseFields(season, [{ ...january, endDate: season.endDate }]).startDate).toBe(season.endDate);
  });
});

describe('seasons', () => {
  it('refuses dates that strand a phase, and a zone that does not exist', () => {
    const errors = (values) => errorsOf(seasonSchemaAround([january]), { ...season, ...values });
    expect(errors({ endDate: '2027-01-31' })).toEqual({});
    expect(errors({ startDate: '2027-01-02', endDate: '2027-01-30', timeZone: 'Gym/Court' })).toEqual({
      startDate: expect.stringContaining('“Pre-season” starts'),
      endDate: expect.stringContaining('“Pre-season” ends'),
      timeZone: expect.stringContaining('such as'),
    });
  });

  it('lists the one under way, then the next, then the last', () => {
    const inYear = (year) => ({ ...season, id: year, startDate: `${year}-01-01`, endDate: `${year}-06-30` });
    const seasons = ['2025', '2026', '2029', '2028', '2027'].map(inYear);
    expect(byRelevance(seasons, '2027-06-30').map(({ id }) => id)).toEqual([
      '2027',
      '2028',
      '2029',
      '2026',
      '2025',
    ]);
  });

  it('says how far along it is', () => {
    const dates = ['2026-12-31', '2027-01-07', '2027-01-08', '2027-07-01'];
    expect(dates.map((date) => describeProgress(season, date))).toEqual([
      'Starts tomorrow',
      'Week 1 of 26',
      'Week 2 of 26',
      'Season over',
    ]);
  });
});
