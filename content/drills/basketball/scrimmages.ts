import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const SCRIMMAGES: DrillSource[] = [
  {
    id: 'basketball-three-on-three-cutthroat',
    name: 'Three-on-three cutthroat',
    kind: 'game',
    intensity: 3,
    minutes: 15,
    ages: [11, ADULT_AGE],
    players: [9, 30],
    tags: ['team offense', 'defense', 'communication'],
    equipment: ['1 ball per basket', 'Pinnies'],
    setUp:
      'Three to five teams of three share a basket. One attacks from the top and wings, about 20 ft (6 m) apart, one defends, and the rest wait at half court beside a coach with the ball. Spare players sub in. With 18 or more, use both ends and let a waiting player feed the second game.',
    howItRuns:
      'Attackers must face the rim on every catch, cut or screen after every pass and take at most three dribbles; breaking a rule is a turnover. A team that scores earns a point and stays on offense. A team that gets a stop moves to offense. Either way the losing team leaves by the sideline, the ball goes back to the coach and the next team sprints on to defend. Play games to seven.',
    coachingPoints: [
      'Catch it and look at the rim.',
      'Pass and cut; the next player fills the empty spot.',
      'New defenders, call your player as you run on.',
    ],
    easier: 'Keep only the rule about moving after a pass, and wait for the defense to match up.',
    harder:
      'Use a 12-second shot clock and give points only for stops, so that a basket earns the right to defend.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step 1 passes and cuts, and 3 fills the top
      A1 at top with ball
      A2 at right-wing
      A3 at left-wing
      B1 at 48,50
      B2 at 78,36
      B3 at 27,38
      queue B4 B5 B6 at 43,87 going right
      coach at 72,87
      A1 pass A2
      A1 run 56,37 via 57,49
      A3 run 42,61 via 26,56
      next 1 scores off the return pass, so that team stays on offense
      A2 pass A1
      A1 dribble 59,24
      A1 shoot basket
      step The beaten defenders leave, and the next three sprint on as the coach passes
      A3 at top
      A2 at right-wing
      A1 at left-wing
      queue B1 B2 B3 at 4,66 going down
      queue B4 B5 B6 at 43,87 going right
      coach at 72,87 with ball
      coach pass A3
      B4 run 25,40
      B5 run 47,50 via 41,63
      B6 run 75,40
    `,
  },
  {
    id: 'basketball-own-the-glass',
    name: 'Own the glass',
    kind: 'game',
    intensity: 3,
    minutes: 10,
    ages: [12, ADULT_AGE],
    players: [4, 16],
    tags: ['rebounding', 'defense', 'finishing'],
    equipment: ['1 ball per basket', 'Pinnies'],
    setUp:
      'Two-on-two, matched by size. Attackers start two steps behind the elbows and defenders near the rim. A coach or waiting player has the ball on the wing, 18 ft (5.5 m) out. Up to four pairs share a basket.',
    howItRuns:
      'The coach shoots, and every shot counts as a miss. Defenders go out to meet their players, box out and chase the ball. A defensive rebound and a clean outlet pass to the coach earn a point, and that pair stays against the next. If the attackers get the ball they play on, and a basket makes them the defenders, the only place to earn points. A push in the back gives the turn to the other pair. Play to seven.',
    coachingPoints: [
      'Yell “shot” and meet them far from the rim.',
      'Go up with two hands and land with it under your chin.',
      'Pivot to the outside for the outlet.',
    ],
    easier: 'Defenders start right next to their players, and attackers wait for the ball to hit the rim.',
    harder:
      'Attackers get a running start, and each defender must cross the lane to box out the opposite player.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step The coach shoots; the attackers crash and the defenders go out to meet them
      coach at 85,24 with ball
      A1 at 29,51
      A2 at 71,51
      B1 at 44,22
      B2 at 56,23
      queue A3 A4 at 46,70 going right
      coach shoot basket
      A1 run 34,40
      A2 run 66,40
      B1 run 38,33
      B2 run 62,33
      next Defender 2 leaves the box-out, takes the rebound and passes out for a point
      ball1 at 57,19
      B2 run ball1
      B2 pass coach
    `,
  },
  {
    id: 'basketball-late-defender-scrimmage',
    name: 'Late-defender scrimmage',
    kind: 'game',
    intensity: 3,
    minutes: 15,
    ages: [14, ADULT_AGE],
    players: [10, 20],
    tags: ['transition', 'defense', 'communication', 'conditioning'],
    equipment: ['1 ball', 'Pinnies'],
    setUp:
      'Five attackers spread along one baseline. Five defenders face them in line with the free-throw line, 19 ft (5.8 m) away. The coach has the ball at the side. Extra players come in at each restart.',
    howItRuns:
      'The coach calls a defender’s name and passes to any attacker. The named defender must touch the baseline before chasing, so the break starts five-on-four. The other four sprint back: the first protects the rim, the nearest slows the ball and the rest cover the closest threats. The late defender takes whoever is left. Play there and back, then restart with roles swapped. Score as in a game, plus two points for stopping the first break, and play to 21.',
    coachingPoints: [
      'Turn and sprint your first three steps.',
      'Rim first, ball second, shooters next: call yours.',
      'Offense, pass ahead before the fifth defender is back.',
    ],
    easier: 'The attackers must make two passes before half court, which gives the defense time to set.',
    harder: 'Call two names, and give the offense seven seconds to shoot.',
    court: { surface: 'basketball', view: 'full' },
    diagram: `
      step The coach calls defender 5, who must touch the baseline, and passes to 2
      queue A2 A3 A1 A4 A5 at 18,97.4 going right every 1.9
      queue B2 B3 B1 B4 B5 at 18,76.5 going right every 1.9
      coach at 4,84 with ball
      coach pass A2
      B5 run 89,94
      step Five attack four: defenders take the rim and the ball while 5 chases
      A2 at 24,62 with ball
      A3 at 12,46
      A1 at 52,66
      A4 at 66,58
      A5 at 86,54
      B2 at 36,49
      B3 at 26,35
      B1 at 50,36
      B4 at 63,43
      B5 at 78,88
      A2 dribble 30,41
      A3 run 13,20
      A5 run 86,22
      B1 run 50,15
      B2 run 37,33
      B3 run 26,19
      B4 run 63,24
      B5 run 76,58
      next Defender 4 takes the pass to the open wing, and defender 5 picks up 4
      A1 at 50,43
      A4 at 66,41
      A2 pass A5
      B4 run 79,18
      B5 run 66,33 via 76,41
    `,
  },
];
