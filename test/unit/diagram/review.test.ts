import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { describeDiagram } from '@/utils/diagram/describe';
import { holderOf } from '@/utils/diagram/possession';
import { diagramProblems } from '@/utils/diagram/problems';
import { separateObjects } from '@/utils/diagram/separate-objects';
import {
  anyCourt,
  anyScene,
  detachedLines,
  HALF_COURT,
  objectIn,
  sceneOf,
  schemaIssues,
  SEEDED,
} from './scenes';

describe('diagramProblems', () => {
  it('names objects that overlap', () => {
    expect(diagramProblems(HALF_COURT, sceneOf('A1 at top | B1 at top up 0.5'))).toEqual([
      'A1 overlaps B1 near top.',
    ]);
  });

  it('counts the whole length of a text', () => {
    expect(
      diagramProblems(HALF_COURT, sceneOf('text "Sprint back on the whistle" at top | A1 at top left 2')),
    ).toHaveLength(1);
  });

  it('lets a ball lie in a goal', () => {
    expect(diagramProblems(HALF_COURT, sceneOf('goal at top | ball at top'))).toEqual([]);
  });

  it('finds what is behind a rink’s boards', () => {
    const zone = { surface: 'iceHockey', view: 'half' } as const;
    expect(diagramProblems(zone, sceneOf('A1 at 6,6 | A1 skate slot', zone))).toEqual([
      'A1 is off the surface near left-corner.',
      'The run line from near left-corner leaves the surface.',
    ]);
  });

  it('finds a line that nobody reaches', () => {
    const scene = sceneOf('A1 at top | A1 run paint | A1 run left-wing');
    expect(diagramProblems(HALF_COURT, scene)).toEqual([]);
    expect(diagramProblems(HALF_COURT, { ...scene, lines: scene.lines.slice(1) })).toEqual([
      'The run line from near paint starts at no object.',
    ]);
  });
});

describe('separateObjects', () => {
  it('leaves a sound step as it is', () => {
    const scene = sceneOf('A1 at top with ball | B1 at top up 1 | A1 dribble paint via left-elbow');
    expect(separateObjects(HALF_COURT, scene)).toEqual(scene);
  });

  it('spreads a full step out from one spot', () => {
    const pile = sceneOf(Array.from({ length: 40 }, (_, index) => `A${index} at left-corner`).join('|'));
    expect(diagramProblems(HALF_COURT, separateObjects(HALF_COURT, pile))).toEqual([]);
  });

  it.each(['B1 at top | A1 at top with ball | A1 dribble paint', 'A1 at top with ball | B1 at top left 0.3'])(
    'keeps the ball with its holder in "%s"',
    (text) => {
      const scene = separateObjects(HALF_COURT, sceneOf(text));
      expect(holderOf(HALF_COURT, scene.objects, objectIn(scene, 'ball1'))?.id).toBe('A1');
    },
  );

  it('clears any scene of overlaps, with its lines still attached', () => {
    fc.assert(
      fc.property(anyCourt, anyScene, (court, scene) => {
        const separated = separateObjects(court, scene);
        expect(diagramProblems(court, separated).filter((problem) => !problem.includes('no object'))).toEqual(
          [],
        );
        expect([...schemaIssues([separated]), ...detachedLines(separated)]).toEqual([]);
      }),
      SEEDED,
    );
  });
});

describe('describeDiagram', () => {
  it('tells who stands where and who does what', () => {
    const step = sceneOf('A1 at top with ball | A2 at left-wing | A1 dribble paint | A1 pass A2');
    expect(
      describeDiagram(HALF_COURT, [{ ...step, caption: 'Drive\nand kick' }])
        .split('\n')
        .slice(1),
    ).toEqual([
      'Step 1 "Drive\\nand kick":',
      '- Player A "1" is near top.',
      '- Ball is with Player A "1".',
      '- Player A "2" is near left-wing.',
      '- Dribble by Player A "1" from near top to near paint.',
      '- Pass by Player A "1" from near paint to Player A "2".',
      '- Ball ends with Player A "2".',
    ]);
  });

  it('says when nothing is drawn', () => {
    expect(describeDiagram(HALF_COURT, [sceneOf('')])).toBe('Nothing is drawn.');
  });
});
