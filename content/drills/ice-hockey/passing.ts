import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const PASSING: DrillSource[] = [
  {
    id: 'ice-hockey-tape-to-tape',
    name: 'Tape-to-tape pairs',
    kind: 'drill',
    intensity: 1,
    minutes: 10,
    ages: [6, ADULT_AGE],
    players: [2, 36],
    tags: ['passing', 'communication'],
    equipment: ['1 puck per pair'],
    setUp:
      'Partners stand 15 ft apart with one puck, and 10 ft from the next pair. Each zone holds six pairs; an odd player makes a trio.',
    howItRuns:
      'Standing still, pairs count the passes that go from blade to blade in two minutes on the forehand, then two on the backhand. Next they line up at the side boards and skate across the ice, two pairs at a time and still 15 ft apart, trying for three passes before the far side. When all pairs are over, they come back in the same lanes, which swaps forehand and backhand. Make eight crossings.',
    coachingPoints: [
      'Sweep it from heel to toe: no slapping.',
      'Blade on the ice, and catch it like an egg.',
      'On the move, aim ahead of your partner.',
    ],
    easier: 'Stand 8 ft apart and stop the puck before every pass.',
    harder: 'Pass with one touch, then have one partner skate backward in front of the other.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step Partners stand 15 ft apart and pass back and forth
      queue A1 A3 A5 at 28,60 going right every 3 with pucks
      queue A2 A4 A6 at 28,81 going right every 3
      A1 pass A2
      A2 pass A1
      A3 pass A4
      A4 pass A3
      A5 pass A6
      A6 pass A5
      step Then each pair crosses the ice, passing ahead of the skater
      A1 at 9,60 with puck
      A2 at 9,80
      A2 skate 34,80
      A1 pass A2
      A1 skate 59,60
      A2 pass A1
      A2 skate 85,80
      A1 pass A2
    `,
  },
  {
    id: 'ice-hockey-corner-cycle',
    name: 'Corner cycle to the slot',
    kind: 'drill',
    intensity: 2,
    minutes: 10,
    ages: [12, ADULT_AGE],
    players: [2, 24],
    tags: ['passing', 'puck handling', 'shooting'],
    equipment: ['20 pucks per end', '1 cone per end', '1 net per end'],
    setUp:
      'Players work in pairs. One starts in the corner with the pucks and the other at the inside hash marks. A cone on the faceoff dot stands for a defender. Other pairs wait at the blue line; use both ends for more than 12.',
    howItRuns:
      'The first player carries up the boards while the partner swings into the corner behind them. Just past the hash marks, the carrier banks the puck softly back off the boards toward the corner, then curls around the top of the circle into the slot. The partner collects it, takes two strides off the wall and passes for a quick shot. Swap roles on each rep, and change corners after five minutes.',
    coachingPoints: [
      'Call "cycle" so that the carrier knows you are there.',
      'Lay it back softly: the puck should wait for your partner.',
      'Arrive in the slot with your stick down, ready to shoot.',
    ],
    easier: 'Leave the puck still beside the boards instead of banking it, and skate at half speed.',
    harder: 'Replace the cone with a live defender, and cycle twice before attacking the net.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step 1 carries up the boards while 2 swings into the corner
      BG at crease
      cone at right-dot
      A1 at 86,20 with puck
      A2 at 58,39
      queue A3 A4 at 46,93 going right
      A1 carry 90,54 via 91,35
      A2 skate 78,15 via 65,23
      next 1 banks it back off the boards for 2, then curls around the circle
      A2 at 88,21
      A1 pass A2 via 96,38
      A1 skate 60,59 via 84,62 72,64
      next 2 steps off the wall and finds 1 arriving in the slot
      A2 carry 72,20
      A1 skate 52,42
      A2 pass A1
      A1 shoot goal
    `,
  },
];
