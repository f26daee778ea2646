import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const SKILL_GAMES: DrillSource[] = [
  {
    id: 'basketball-dribble-knockaway',
    name: 'Dribble knockaway',
    kind: 'game',
    intensity: 2,
    minutes: 8,
    ages: [6, ADULT_AGE],
    players: [4, 32],
    tags: ['dribbling', 'defense', 'agility'],
    equipment: ['1 ball per player'],
    setUp:
      'Everyone has a ball. Up to 16 play inside the three-point line. With more, use both ends, grouped by size and skill. With only four or five, use just the lane, about 16 by 19 ft (5 by 6 m).',
    howItRuns:
      'Players keep their own dribble going and use the free hand to tap other balls out of the area, for a point each. Touch only the ball: no pushing or grabbing. Anyone who loses the ball, picks it up or steps out fetches it and dribbles straight back in, with their score at zero again. Play five rounds of a minute, with a breather between them. The highest score at the whistle wins the round.',
    coachingPoints: [
      'Put your body between the ball and the thief.',
      'Dribble at your knee, with your free arm up.',
      'Keep looking around: who is behind you?',
    ],
    easier:
      'For first-year players: only the coach hunts, at a walk, and players may catch the ball and start again.',
    harder: 'Use the weaker hand only, and halve the area after 30 seconds.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step Inside the arc, 1 goes after 2 while 3 escapes from 4
      A1 at 48,34 with ball
      A2 at 76,29
      ball at 73.5,33
      A3 at 29,33 with ball
      A4 at 20,13 with ball
      A5 at 70,15 with ball
      A6 at 38,15 with ball
      A1 dribble 67,37
      A4 dribble 24,28
      A3 dribble 44,48
      next 1 has tapped the ball out and moves on; 2 fetches it and comes back in
      ball1 with A1
      ball2 at 87,56
      A2 run ball2
      A1 dribble 52,25
    `,
  },
  {
    id: 'basketball-baskets-for-treasure',
    name: 'Baskets for treasure',
    kind: 'game',
    intensity: 2,
    minutes: 10,
    ages: [6, 10],
    players: [4, 32],
    tags: ['shooting', 'dribbling', 'teamwork'],
    equipment: ['2 balls per team', '9 cones per basket'],
    setUp:
      'Two teams of two to eight line up 25 ft (7.5 m) from a basket, one on each side, with balls for the first two players. Nine cones, the treasure, lie between the lines. With more than 16, play at both ends. Lower the rim for ages 8 and under.',
    howItRuns:
      'The first player of each team dribbles to the block, jump stops and has up to two shots. They fetch the ball, dribble back around the outside and hand it on; the next player may leave as soon as the shooting spot is free. Whoever scores also carries one cone to their team’s pile. When the treasure is gone, the bigger pile wins. Swap sides and play again.',
    coachingPoints: [
      'Dribble fast, then stop and take your time.',
      'Bend your knees and aim for the square.',
      'Follow your shot and grab it with two hands.',
    ],
    easier: 'Hitting the rim or the square earns a cone, and a basket earns two.',
    harder:
      'Allow one shot, a layup on the move. Once the middle is empty, take cones from the other team for two more minutes.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step The first player of each team dribbles to the block, stops and shoots
      queue A1 A2 at 27,56 going down every 1.3 with balls
      queue B1 B2 at 73,56 going down every 1.3 with balls
      A3 at A2 down 1.3
      B3 at B2 down 1.3
      queue cone cone cone at 45,72 going right every 0.7
      queue cone cone cone at 45,67 going right every 0.7
      queue cone cone cone at 45,62 going right every 0.7
      A1 dribble 35,25
      B1 dribble 65,25
      A1 shoot basket
      B1 shoot basket
      next They rebound and dribble back around the outside as the next two go
      ball1 with A1
      ball3 with B1
      A1 dribble 18,74 via 15,42
      B1 dribble 82,74 via 85,42
      A2 dribble 34,37
      B2 dribble 66,37
      next Both hand the ball on, and the one who scored takes a cone
      ball1 with A3
      ball3 with B3
      A1 run cone1 via 24,84, 38,82
    `,
  },
  {
    id: 'basketball-long-and-short-to-21',
    name: 'Long and short to 21',
    kind: 'game',
    intensity: 2,
    minutes: 10,
    ages: [10, ADULT_AGE],
    players: [4, 32],
    tags: ['shooting', 'finishing', 'rebounding'],
    equipment: ['1 ball per team'],
    setUp:
      'Teams of two to four line up at the elbows, 15 ft (4.5 m) from the basket, with one ball each. Two more teams can shoot from the baseline at the same distance, so two baskets hold eight teams.',
    howItRuns:
      'The first player takes a jump shot, worth two points, and chases the ball. Make or miss, if they catch it before its second bounce they get one close shot, worth one point. They pass to the next teammate and join the back of the line. Teams shout their total after every basket and never touch another team’s ball. The first to 21 wins, and every team moves one spot around for the next game.',
    coachingPoints: [
      'Knees bent and hands ready before the pass arrives.',
      'Finish your shot first, then chase it.',
      'Keep the rebound high and put it straight back up.',
    ],
    easier: 'Shoot from 8 ft (2.5 m), always allow the close shot and play to 11.',
    harder: 'Shoot threes, and land on exactly 21: going over sends the team back to 15.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step Both teams shoot from the elbow for two points
      queue A1 A2 A3 at left-elbow going down every 1.1 with ball
      queue B1 B2 B3 at right-elbow going down every 1.1 with ball
      A1 shoot basket
      B1 shoot basket
      next Each shooter chases the ball and puts it back for one more
      ball1 at 37,21
      ball2 at 63,21
      A1 run ball1
      B1 run ball2
      A1 shoot basket
      B1 shoot basket
      next They pass to the next teammate and run to the back
      ball1 with A1
      ball2 with B1
      A1 pass A2
      B1 pass B2
      A1 run A3 down 1 left 0.5 via 24,44
      B1 run B3 down 1 right 0.5 via 76,44
    `,
  },
  {
    id: 'basketball-sideline-numbers',
    name: 'Sideline numbers to the hoop',
    kind: 'game',
    intensity: 2,
    minutes: 12,
    ages: [7, 14],
    players: [6, 20],
    tags: ['team offense', 'defense', 'passing', 'finishing'],
    equipment: ['1 ball', 'Pinnies'],
    setUp:
      'Two teams stand on opposite sidelines of a half court, 4 ft (1.2 m) or more between players. Number each team from 1, so that matching numbers are alike in size and skill. The coach has the ball at the center circle.',
    howItRuns:
      'The coach calls two to four numbers and passes to one team as those players run on, alternating teams. That team attacks the basket and the other defends. Attackers may pass to teammates on the sideline, who must pass back within three seconds and cannot shoot. The turn ends with a basket, a defensive rebound, a steal or after 20 seconds. Call every number equally often, and play to eight baskets.',
    coachingPoints: [
      'Defenders, get between your player and the basket.',
      'Stuck? Use your sideline.',
      'Pass, then cut: don’t stand and watch.',
    ],
    easier: 'Call one more attacker than defenders, and allow no steals from the hands.',
    harder: 'Allow two dribbles a catch, and count a basket straight from a sideline pass double.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step The coach calls “2 and 4” and passes to the team on the left
      queue A1 A2 A3 A4 at 4,24 going down every 1.9
      queue B1 B2 B3 B4 at 96,24 going down every 1.9
      coach at center with ball
      A2 run 58,45
      A4 run 30,65
      B2 run 66,41
      B4 run 35,57
      coach pass A4
      next 4 uses the sideline, and 2 cuts to the basket for the next pass
      A4 pass A3
      A2 run 40,27
      A3 pass A2
      A2 shoot basket
    `,
  },
];
