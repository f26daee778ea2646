import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const SPECIAL_TEAMS: DrillSource[] = [
  {
    id: 'ice-hockey-one-three-one',
    name: '1-3-1 power play, three looks',
    kind: 'drill',
    intensity: 1,
    minutes: 12,
    ages: [14, ADULT_AGE],
    players: [5, 22],
    tags: ['special teams', 'passing', 'shooting'],
    equipment: ['20 pucks per end', '4 cones per end', '1 net per end'],
    setUp:
      'Four cones in a 22 ft box in front of the net stand for penalty killers. Place a point (P) with the pucks, a flank outside each dot (L and R), a bumper (B) in the middle of the box and a player at the net (N). Two units share an end, with a goalie if you have one.',
    howItRuns:
      'A unit plays three pucks, each starting with a pass from the point to the same flank. First, the flank passes through the box for the far flank to shoot. Second, the net player steps out to the goal line, takes the pass and touches it to the bumper for a shot. Third, the flank returns it to the point for a low wrist shot through the screen. Units swap after three pucks and start from the other flank next time. Count shots on net.',
    coachingPoints: [
      'Know your next pass before the puck arrives.',
      'Look at the net to sell the shot, then pass.',
      'Shooters: hips open and stick loaded.',
    ],
    easier: 'Widen the box, and let the shooter stop the puck first.',
    harder: 'Replace the top cones with two live killers, and let the flank choose the open play.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step First puck: L passes through the box, and R shoots
      BG at crease
      cones at 38,35 62,35 38,60 62,60
      AP at middle-point with puck
      AL at 17,44
      AR at 83,42
      AB at 50,52
      AN at 48,29
      AP pass AL
      AL pass AR
      AR shoot goal
      next Second puck: N steps out to the goal line and touches it to the bumper
      ball1 with AP
      AB at 54,50
      AN at 35,16
      AP pass AL
      AL pass AN
      AN pass AB
      AB shoot goal
      next Third puck: back to the point for a low shot through N's screen
      ball1 with AP
      AB at 58,49
      AP pass AL
      AN skate 48,32 via 39,26
      AL pass AP
      AP shoot goal
    `,
  },
  {
    id: 'ice-hockey-score-or-clear',
    name: 'Score or clear, 5 on 4',
    kind: 'game',
    intensity: 2,
    minutes: 12,
    ages: [12, ADULT_AGE],
    players: [9, 22],
    tags: ['special teams', 'defense', 'passing'],
    equipment: ['15 pucks', '1 net', 'Pinnies'],
    setUp:
      'Five attackers spread around one zone. Four penalty killers form a box about 22 ft wide in front of the net, with a goalie if you have one. The coach has the pucks at the blue line, and spare players wait on the bench, out of the way of clears.',
    howItRuns:
      'Play 45-second shifts with no hitting. The power play gets two points for a goal. The killers get one each time that they send the puck over the blue line, and one for a shift with no goal against. The nearest killer pressures the puck while the other three shift toward it and keep the slot closed. After a goal, freeze or clear, the coach passes in a new puck at once. Rest 45 seconds or change units between shifts, and swap roles after four. On shared ice, the killers must skate the puck out.',
    coachingPoints: [
      'Killers: sticks in the lanes, stop and start.',
      'Loose puck? Everyone pressures.',
      'Power play: move it faster than the box can shift.',
    ],
    easier: 'The killers hold their box and may only intercept passes.',
    harder: 'Start each shift with a dump-in, so that the power play must win the puck and set up.',
    court: { surface: 'iceHockey', view: 'half' },
    diagram: `
      step The puck goes to the half wall: the nearest killer pressures and the box shifts
      BG at crease
      coach at 10,94
      A1 at 68,82 with puck
      A2 at 91,46
      A3 at 78,15
      A4 at 18,38
      A5 at 26,80
      B1 at 62,58
      B2 at 62,32
      B3 at 38,32
      B4 at 38,58
      A1 pass A2
      B1 skate 80,54
      B4 skate 54,47
      B2 skate 76,29
      B3 skate 53,31
      next A killer picks off the pass through the box and clears it for a point
      A2 pass B4
      B4 shoot 46,96
    `,
  },
];
