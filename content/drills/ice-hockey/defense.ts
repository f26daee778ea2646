import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const DEFENSE: DrillSource[] = [
  {
    id: 'ice-hockey-gap-control',
    name: 'Gap up, 1 on 1',
    kind: 'drill',
    intensity: 3,
    minutes: 10,
    ages: [11, ADULT_AGE],
    players: [4, 22],
    tags: ['defense', 'skating', 'puck handling'],
    equipment: ['20 pucks', '1 cone', '1 net'],
    setUp:
      'Defenders line up at the boards on the blue line that they will defend. Forwards line up with pucks on the same side at the other blue line, with a cone 20 ft behind them in line with the faceoff dots. Use a goalie if you have one.',
    howItRuns:
      'On the whistle the forward carries back around the cone and turns up ice. At the same time the defender sprints past the red line, pivots and skates backward, keeping within two stick lengths. They play 1 on 1, with no hitting, until a shot or a steal. The defender scores by winning the puck or keeping the shot outside the dots, the forward by shooting from between them. Return along the opposite boards, and change sides after five minutes.',
    coachingPoints: [
      'Close the gap early: one stick length by the blue line.',
      'Outside shoulder on their inside shoulder.',
      'Watch the chest, and poke without lunging.',
    ],
    easier: 'The forward skates at three-quarter speed and stays between the dots and the boards.',
    harder: 'The forward may use the whole width, and the defender may not cross over.',
    court: { surface: 'iceHockey', view: 'full' },
    diagram: `
      step F carries around the cone while D sprints up to close the gap
      BG at crease
      BD at 89,39
      B2 "D" at 90,33
      AF at 89,64 with puck
      A2 "F" at 90,58
      cone at 74,72
      AF carry 62,66 via 87,74 74,77 63,74
      BD skate 59,54 via 68,44
      next D skates backward, holds the middle and keeps the shot outside the dots
      remove B2 A2
      AF carry 84,21 via 76,50 83,35
      BD backward 68,20 via 66,37
      AF shoot goal
    `,
  },
  {
    id: 'ice-hockey-backcheck-race',
    name: '2 on 1 with a backchecker',
    kind: 'game',
    intensity: 3,
    minutes: 12,
    ages: [15, ADULT_AGE],
    players: [10, 26],
    tags: ['defense', 'transition', 'conditioning'],
    equipment: ['20 pucks', '1 net', 'Pinnies'],
    setUp:
      'Make two teams. Two attackers start on their own blue line, 45 ft apart. The other team has a defender at the red line, a backchecker 15 ft behind the attackers, and a goalie if there is one. The coach has the pucks behind the attackers.',
    howItRuns:
      "The coach's pass starts everyone. The attackers have ten seconds to score at the far end. The defender holds the middle and blocks the pass until the backchecker catches the player without the puck and calls it, then closes on the carrier. A goal is two points for the attack, and a rush with no shot is one for the defense. There is no hitting. Return along the boards and rest at least 45 seconds. Teams swap roles after ten rushes.",
    coachingPoints: [
      'Backchecker: sprint through the middle and call your player.',
      'Get to the net side and lift the stick.',
      'Attackers: make your play before the help arrives.',
    ],
    easier: 'Start the backchecker level with the attackers.',
    harder: 'Play 3 on 2, so that the backchecker has to find the late attacker.',
    court: { surface: 'iceHockey', view: 'full' },
    diagram: `
      step The coach's pass starts a 2 on 1, with the backchecker, F, chasing
      BG at crease
      BD at center
      BF at 52,70
      A1 at 24,63
      A2 at 76,63
      coach at 16,82 with puck
      coach pass A1
      A1 carry 22,40
      A2 skate 78,40
      BD backward 48,31
      BF skate 60,45
      next F catches the open attacker, which frees D to close on the shooter
      A1 carry 20,20
      A2 skate 76,17
      BF skate 63,15
      BD backward 34,19
      A1 shoot goal
    `,
  },
];
