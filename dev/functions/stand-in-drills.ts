import type { Brief } from '@/types/ai';
import type { NewDrillAnswer } from '@/types/ai-answers';
import { objectWord } from '@/utils/diagram/vocabulary';
import { countOf } from '@/utils/format';
import { surfaceOf } from '@/utils/sport';

// The few drills that the stand-in "writes". They need only cones, so they work in most team sports.

type Pattern = Omit<NewDrillAnswer, 'area' | 'description' | 'equipment'> & {
  readonly groupSize: number;
  readonly paragraphs: string[];
};

const PATTERNS: Pattern[] = [
  {
    name: 'Follow-your-pass square',
    kind: 'warmup',
    intensity: 1,
    groupSize: 5,
    tags: ['passing', 'communication'],
    paragraphs: [
      'Set-up: Groups of five on an 8 m square: one player at each cone, and a second behind the one who has the BALL.',
      'How it runs: Pass to the next cone and follow the pass. Change the way of traveling each minute, from a jog to side steps to a sprint, and reverse halfway through.',
      'Easier: Shrink the square and let players stop the BALL first.',
      'Harder: Start a second BALL from the opposite corner.',
    ],
    coachingPoints: [
      'Call a name before you pass.',
      'Open your body toward the next cone.',
      'Leave as soon as the pass does.',
    ],
    diagram: `step 1 passes along the square and follows
      cones at 20,20 80,20 80,80 20,80
      A1 at 28,72 with ball
      A2 at 72,72
      A3 at 72,28
      A4 at 28,28
      A5 at 16,66
      A1 pass A2
      A1 run 64,82
      next 2 does the same, and so on around the square
      A2 pass A3
      A2 run 82,36
      A5 run 28,72`,
  },
  {
    name: 'Mirror and break',
    kind: 'warmup',
    intensity: 2,
    groupSize: 2,
    tags: ['agility', 'footwork'],
    paragraphs: [
      'Set-up: Pairs face each other across a line between two cones 8 m apart.',
      'How it runs: The leader moves along the line and the partner mirrors. After three changes of direction the leader breaks for either cone, and the first to reach it scores. Begin at a jog, swap roles each round, and give the leader a BALL for the last rounds.',
      'Easier: The leader calls "go" before breaking.',
      'Harder: The leader may fake one break.',
    ],
    coachingPoints: [
      'Stay low, with your feet apart.',
      'Watch the hips, not the eyes.',
      'Push off the outside foot.',
    ],
    diagram: `step The partner mirrors the leader
      cones at 15,50 85,50
      A1 at 50,62
      B1 at 50,38
      A1 run 32,62
      B1 run 32,38
      next The leader breaks for the far cone
      A1 run 80,58
      B1 run 74,42`,
  },
  {
    name: 'Two gates, two on one',
    kind: 'drill',
    intensity: 2,
    groupSize: 3,
    tags: ['passing', 'attacking'],
    paragraphs: [
      'Set-up: Groups of three in a 12 m square with a cone gate in each far corner. Two attackers start with the BALL, and a defender waits in the middle.',
      'How it runs: The attackers have eight seconds to get the BALL through either gate. The defender scores by winning it. Rotate after three tries, and play to ten points.',
      'Easier: The defender may only move sideways.',
      'Harder: A second defender chases from behind after two seconds.',
    ],
    coachingPoints: [
      'Go at the defender until they commit.',
      'Stay wide and level when you support.',
      'Pass ahead of your partner.',
    ],
    diagram: `step 1 draws the defender toward one gate
      cones at 14,16 32,16 68,16 86,16
      A1 at 35,84 with ball
      A2 at 70,84
      B1 at 52,30
      A1 dribble 28,56
      B1 run 30,40
      A2 run 76,52
      next The pass frees 2 for the other gate
      A1 pass A2
      A2 dribble 77,12`,
  },
  {
    name: 'Find the target',
    kind: 'drill',
    intensity: 2,
    groupSize: 4,
    tags: ['passing', 'defense'],
    paragraphs: [
      'Set-up: Groups of four in a channel 15 m long. A target stands at each end, with an attacker and a defender between them.',
      'How it runs: The attacker gets free, takes a pass from one target and plays the BALL on to the other for a point. A defender who wins it becomes the attacker. Swap with the targets every minute.',
      'Easier: The defender shadows without challenging.',
      'Harder: The attacker has three seconds to move the BALL on.',
    ],
    coachingPoints: [
      'Move away first, then come to meet the pass.',
      'Look over your shoulder before it arrives.',
      'Turn away from the pressure.',
    ],
    diagram: `step 2 loses the defender and takes the pass
      cones at 20,10 80,10 20,90 80,90
      A1 at 50,88 with ball
      A2 at 46,52
      A3 at 50,12
      B1 at 44,40
      A2 run 72,60
      A1 pass A2
      next 2 turns and finds the far target
      A2 dribble 74,36
      B1 run 60,46
      A2 pass A3`,
  },
];

export function standInDrill(kind: 'warmup' | 'drill', { sport, playerCount, tags }: Brief): NewDrillAnswer {
  const choices = PATTERNS.filter((pattern) => pattern.kind === kind);
  const { groupSize, paragraphs, ...pattern } = choices[Math.floor(Math.random() * choices.length)]!;
  const ball = objectWord(surfaceOf(sport), 'ball').toLowerCase();
  const groups = Math.ceil(playerCount / groupSize);
  const focus = tags.slice(0, 2);
  return {
    ...pattern,
    area: surfaceOf(sport) === 'soccer' ? 'grid' : 'half',
    description: paragraphs.join('\n\n').replaceAll('BALL', ball),
    equipment: [countOf(groups, ball), countOf(groups * 4, 'cone')],
    tags: [...focus, ...pattern.tags],
    coachingPoints: [...pattern.coachingPoints, ...focus.map((tag) => `Give a bonus point for good ${tag}.`)],
  };
}
