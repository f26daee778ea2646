import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const SCORING: DrillSource[] = [
  {
    id: 'basketball-form-shooting-ladder',
    name: 'Form shooting ladder',
    kind: 'drill',
    intensity: 1,
    minutes: 10,
    ages: [6, ADULT_AGE],
    players: [2, 30],
    tags: ['shooting'],
    equipment: ['1 ball per group'],
    setUp:
      'Groups of two or three take a spot 5 ft (1.5 m) from the rim. Up to five groups fan out around a basket and shoot in turn, so two baskets hold 30. For ages 8 and under, use a small ball and a rim no higher than 8 ft (2.4 m), or a mark on the wall.',
    howItRuns:
      'The shooter balances the ball on the shooting hand with the elbow under it, bends the knees, shoots and holds the follow-through until the ball lands. A partner rebounds; swap after five shots. Three makes out of five earn one big step back for the next turn. Add the guide hand after the first step back, and climb no farther than the free-throw line.',
    coachingPoints: [
      'Elbow under the ball, eyes on the rim.',
      'Legs and arm go up together.',
      'Finish high and freeze, fingers pointing into the hoop.',
    ],
    easier: 'Use the guide hand from the start, and count any high shot that touches the rim.',
    harder: 'It takes four swishes out of five to step back, and fewer than three moves you a step in.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step 1 and 3 take turns shooting one-handed from close in; 2 and 4 rebound
      A1 at 39,28 with ball
      A3 at 61,28 with ball
      A2 at 32,13
      A4 at 68,13
      A1 shoot basket
      A3 shoot basket
      step 3 made three of five, so starts the next turn a big step back
      A1 at 39,28 with ball
      A3 at 59,26
      A2 at 32,13
      A4 at 68,13 with ball
      A3 run 70,35
      A4 pass A3
      next 3 adds the guide hand and keeps the same high finish
      A3 shoot basket
    `,
  },
  {
    id: 'basketball-layup-stepping-stones',
    name: 'Layup stepping stones',
    kind: 'drill',
    intensity: 1,
    minutes: 10,
    ages: [6, 11],
    players: [1, 32],
    tags: ['finishing', 'footwork', 'coordination'],
    equipment: ['1 ball per player', '2 flat markers or tape crosses per line'],
    setUp:
      'Lay two non-slip markers a child’s stride apart on the diagonal to the basket, the nearer one 4 ft (1.2 m) from the rim. Up to eight players line up behind them. With more, use both sides of both baskets, the sides taking turns. Lower the rim for ages 8 and under.',
    howItRuns:
      'On the right side, step on the first marker with the right foot and the second with the left, then jump. Do it twice with no ball, then holding one and shooting off the backboard with the right hand. Fetch your ball and go around the outside to the line. After five tries, start a step back and add one dribble. After five more, dribble in from 15 ft (4.5 m). On the left side it is left foot, right foot, left hand.',
    coachingPoints: [
      'Say it as you go: outside, inside, up!',
      'Knee and shooting hand rise together, as if on a string.',
      'Hit the top corner of the square.',
    ],
    easier: 'Leave out the dribble, and count any shot that hits the backboard after the correct two steps.',
    harder: 'Take the markers away and dribble in at a run, or catch a pass just before the two steps.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step First with no ball: 1 steps on the markers, right then left, and jumps
      A1 at 73,37
      A2 at 80,45 with ball
      A3 at 87,53 with ball
      cones at 67,28, 58,26
      text "Right" at 76,26
      text "Left" at 51,31
      A1 run 57,21
      step Later, 2 dribbles in and takes the same two steps as 1 goes back around
      A2 at 78,42 with ball
      A3 at 85,50 with ball
      A1 at 68,13 with ball
      cones at 67,28, 58,26
      A2 dribble 60,24
      A2 shoot basket
      A1 dribble 95,60 via 86,21, 95,40
    `,
  },
  {
    id: 'basketball-chase-down-layups',
    name: 'Chase-down layups',
    kind: 'drill',
    intensity: 3,
    minutes: 8,
    ages: [10, ADULT_AGE],
    players: [2, 32],
    tags: ['finishing', 'transition', 'speed'],
    equipment: ['1 ball per pair', '2 cones per basket'],
    setUp:
      'Match pairs by speed. The chaser starts at a cone on the half-court line, and the dribbler at a cone 6 ft (2 m) ahead and nearer the sideline. Up to eight pairs share a basket; send the rest toward the other end. Keep the space behind the baseline clear.',
    howItRuns:
      'The first dribble starts the race. The dribbler goes flat out for one shot while the chaser tries to get between them and the rim with both hands straight up. No contact from behind or with a player in the air. A make is a point for the dribbler and a miss is a point for the chaser. Walk back along the sideline and swap roles; the next pair goes once the lane is clear. Change sides after four minutes.',
    coachingPoints: [
      'Push the ball out in front and run onto it.',
      'Keep your body between the chaser and the ball.',
      'Chasers, race to the rim, not to the ball.',
    ],
    easier: 'Double the lead, and the chaser only runs alongside.',
    harder: 'Start level, allow four dribbles and finish with the weaker hand.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step The first dribble starts the race, and the chaser sprints for the rim
      A1 at 78,75 with ball
      B1 at 64,86.5
      cones at 86,75, 70,86.5
      A1 dribble 70,45
      B1 run 57,50
      next 1 shields the ball and finishes with the outside hand
      A1 dribble 62,24
      B1 run 51,28
      A1 shoot basket
    `,
  },
  {
    id: 'basketball-drive-kick-one-more',
    name: 'Drive, kick, one more',
    kind: 'drill',
    intensity: 2,
    minutes: 12,
    ages: [13, ADULT_AGE],
    players: [3, 24],
    tags: ['shooting', 'passing', 'team offense'],
    equipment: ['2 balls per basket'],
    setUp:
      'Three lines outside the arc, about 15 ft (4.5 m) apart: left of the top with the balls, right of the top, and on the right wing. Up to 12 players share a basket.',
    howItRuns:
      'The driver gets two feet in the paint. As they go, the wing drifts to the corner and the third player slides down to the wing. The driver jump stops and passes to the corner, who swings the ball at once to the wing for a catch-and-shoot. The driver rebounds, and everyone moves one line to the right, the wing going to the ball line. Make 15 as a group, then mirror it on the left.',
    coachingPoints: [
      'When the ball drives, you move: stay where the driver can see you.',
      'Call “one more” with your hands and feet ready.',
      'Hit the shooter’s pocket, so that they go straight up.',
    ],
    easier: 'Bring every spot in to 15 ft (4.5 m) and let the corner shoot the first pass.',
    harder:
      'Add one defender who guards both receivers. The corner has half a second to shoot or make the extra pass.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step 1 drives into the paint; 3 drifts to the corner and 2 fills the wing
      queue A1 A4 at left-slot going down every 1.3 with balls
      A2 at right-slot
      A3 at right-wing
      A1 dribble 50,32
      A3 run right-corner down 0.3 via 89,30
      A2 run right-wing down 0.7 left 0.4
      next 1 kicks to the corner, and 3 makes one more pass for 2’s shot
      A1 pass A3
      A3 pass A2
      next 2 shoots off the catch and 1 goes for the rebound
      A2 shoot basket
      A1 run 40,19
    `,
  },
  {
    id: 'basketball-post-seal-and-drop-step',
    name: 'Post seal and drop step',
    kind: 'drill',
    intensity: 2,
    minutes: 10,
    ages: [12, ADULT_AGE],
    players: [3, 16],
    tags: ['finishing', 'footwork', 'passing'],
    equipment: ['1 ball per group'],
    setUp:
      'Groups of three or four of similar size: a post player just above the block, a defender on one of their shoulders and a passer on the wing, 15 ft (4.5 m) away. Two groups can share a basket, going in turn from opposite sides.',
    howItRuns:
      'The post sits low, holds the defender off with the hips and shows the far hand. The passer bounces the ball to that hand. If the defender is on the high side, the post drops the baseline foot toward the rim, takes one hard dribble and scores off two feet. If the defender is on the baseline side, the post turns to the middle for a short hook. Rotate after five catches. Guards take their turn too, on both blocks.',
    coachingPoints: [
      'Sit wide and show a target hand.',
      'Catch, chin it and look over your shoulder.',
      'Step at the rim and lock the defender behind your hip.',
    ],
    easier: 'Play with no defender; the passer calls “baseline” or “middle” as they pass.',
    harder:
      'Play live with two dribbles, and add a second defender who may leave the passer to double the post.',
    court: { surface: 'basketball', view: 'half' },
    diagram: `
      step The defender is on the high side, so 2 passes to the baseline hand
      A1 at 69,26
      B1 at 64,32
      A2 at 90,38 with ball
      A2 pass A1
      next 1 drops the baseline foot, dribbles once and scores off the board
      A1 dribble 59,17 via 66,18
      A1 shoot basket
      step The defender is on the baseline side, so 1 turns middle for a hook
      A1 at 69,27
      B1 at 65,20
      A2 at right-wing with ball
      A2 pass A1
      A1 dribble 51,32
      A1 shoot basket
    `,
  },
];
