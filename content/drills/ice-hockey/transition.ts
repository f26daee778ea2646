import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const TRANSITION: DrillSource[] = [
  {
    id: 'ice-hockey-regroup',
    name: 'Regroup and attack 3 on 2',
    kind: 'drill',
    intensity: 2,
    minutes: 12,
    ages: [13, ADULT_AGE],
    players: [7, 24],
    tags: ['transition', 'passing', 'defense'],
    equipment: ['20 pucks', '1 net', 'Pinnies'],
    setUp:
      'Three forwards start on the red line with a puck, and their two defenders just inside their own blue line, 40 ft apart. Two opposing defenders wait at the other blue line, with a goalie if you have one. Other lines wait at the bench.',
    howItRuns:
      'The center passes back to a defender, who passes across to the partner. Meanwhile the wingers come back and turn up the boards, and the center swings low toward the puck. The defender passes to a forward who is already moving up ice, and the line attacks 3 on 2: the carrier goes wide, the next player drives to the net and the third trails into the high slot. Play without hitting until a goal, a clear or 15 seconds. A new line comes on, and the defense pairs trade jobs every four reps.',
    coachingPoints: [
      'Face the puck all the way through your turn.',
      'Save your speed until the passer looks up, then go.',
      'One wide, one to the net, one high.',
    ],
    easier: 'Attack with no opposing defenders, and name the receiver in advance.',
    harder: 'Add a forechecker who pressures the regroup and takes away one wall.',
    court: { surface: 'iceHockey', view: 'full' },
    diagram: `
      step C passes back, D1 moves it across, and the forwards swing low
      BG at crease
      B1 "D" at 37,36
      B2 "D" at 63,36
      ALW at 23,50
      AC at 48,50 with puck
      ARW at 77,50
      AD1 at 28,71
      AD2 at 72,71
      AC pass AD1
      AD1 pass AD2
      ALW skate 9,56 via 23,60 15,63
      ARW skate 91,56 via 77,60 85,63
      AC skate 63,58 via 49,61 56,65
      next D2 finds RW on the move, and the line crosses the blue line together
      AD2 pass ARW
      ARW carry 88,35
      AC skate 54,39
      ALW skate 18,41
      B1 backward 38,19
      B2 backward 68,21
      next RW goes wide, C drives to the net, and LW trails in for the shot
      B1 at 37,13
      B2 at 73,16
      ARW carry 88,22
      AC skate 57,14
      ALW skate 43,27
      ARW pass ALW
      ALW shoot goal
    `,
  },
  {
    id: 'ice-hockey-outlet-game',
    name: '2 on 2 with a point outlet',
    kind: 'game',
    intensity: 3,
    minutes: 10,
    ages: [10, ADULT_AGE],
    players: [4, 30],
    tags: ['transition', 'defense', 'breakouts'],
    equipment: ['15 pucks per end', '1 net per end', 'Pinnies'],
    setUp:
      'Two pairs play in one zone and attack the same net. A coach or spare player stands with the pucks at the middle of the blue line as the outlet, and other pairs wait behind the line. Use both ends for more than 15. With no goalie, lay the net face down and score by hitting its top.',
    howItRuns:
      'The outlet sends a puck into a corner. A pair may shoot only after passing to the outlet and getting the puck back, and must do so again each time that it wins the puck, so every turnover swaps attack and defense at once. The outlet cannot be pressured, and there is no hitting. Play 30-second shifts with at least a minute of rest. The first team to five goals wins.',
    coachingPoints: [
      'Win it, look up, move it.',
      'Pass, then jump to open ice.',
      'Lost it? Get between your player and the net.',
    ],
    easier: 'Add a spare player who always helps the pair with the puck.',
    harder: 'Give each team its own outlet at a point, who has two seconds to move the puck.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step 1 wins the puck in the corner and must pass to the outlet
      BG at crease
      coach at middle-point
      A1 at 14,25 with puck
      B1 at 23,17
      A2 at 74,52
      B2 at 72,33
      queue A3 A4 at 12,94 going right
      queue B3 B4 at 81,94 going right
      A1 carry 14,48
      B1 skate 24,40
      A1 pass coach
      next 2 jumps to open ice for the return pass and shoots
      A2 skate 54,43 via 64,50
      coach pass A2
      A2 shoot goal
      next The other pair takes the rebound and passes out, so the attackers now defend
      B2 at 76,28
      ball1 with B2
      B2 pass coach
      A2 skate 65,25
      A1 skate 35,30 via 18,33
    `,
  },
];
