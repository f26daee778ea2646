import { ADULT_AGE } from '@/constants/sports';
import type { DrillSource } from '@/content/drills/define-drill';

export const FIRST_GAMES: DrillSource[] = [
  {
    id: 'volleyball-empty-your-court',
    name: 'Empty your court',
    kind: 'game',
    intensity: 3,
    minutes: 8,
    ages: [6, 9],
    players: [4, 32],
    tags: ['serving', 'attacking', 'agility'],
    equipment: ['Low net or rope', 'A foam ball or beach ball for every two players'],
    setUp:
      'Two teams spread out on either side of a net about 1.5 m high, with half of the soft balls each. Use a 6 m square a side for up to four children and the whole half for up to eight. Past 16 players, string a rope for a second court.',
    howItRuns:
      'On "go", children pick up one ball at a time, throw it overhand over the net into an empty space and run for another. No kicking, and nobody goes under the net. After 45 seconds call "freeze" and count together: the side with fewer balls wins the round. Rest, share the balls out and play five rounds, the last two with underhand serves.',
    coachingPoints: [
      'Look first, then throw where nobody is.',
      'Step with the other foot, elbow up high.',
      'Eyes up when you run for a ball.',
    ],
    easier: 'Throw with two hands from as near the net as needed.',
    harder: 'Every ball must be sent from behind the attack line.',
    court: { surface: 'volleyball', view: 'full' },
    diagram: `
      step Both teams throw their balls over the net into empty spaces
      A1 at 23,63 with ball
      A2 at 60,64 with ball
      A3 at 58,83
      B1 at 41,37 with ball
      B2 at 78,37 with ball
      B3 at 42,17
      A1 pass 22,24
      A2 pass 61,23
      B1 pass 39,77
      B2 pass 79,76
      next Everyone runs for a loose ball to send back before the call of "freeze"
      A1 move ball3
      A3 move ball4
      B3 move ball1
      B2 move ball2
    `,
  },
  {
    id: 'volleyball-three-catch-rally',
    name: 'Three-catch volleyball',
    kind: 'game',
    intensity: 2,
    minutes: 12,
    ages: [6, 10],
    players: [4, 36],
    tags: ['communication', 'transition', 'teamwork'],
    equipment: ['Low net or rope', 'A light ball per game', 'Flat markers'],
    setUp:
      'Teams of two or three play on mini courts 4.5 m wide and 4.5 m deep a side, over a net about 1.8 m high. One net holds two games and 12 players. For more, run a rope down the length of the gym and mark up to six courts along it.',
    howItRuns:
      'Serve with an underhand throw. The first player calls and catches, then tosses to a teammate at the net, who tosses it back up for a third catch and a throw over. Nobody walks with the ball, and under-8s may let it bounce once. A ball that lands in wins the point; one thrown out or into the net loses it. Swap places at each serve, and change opponents at seven points.',
    coachingPoints: [
      'Call "mine" nice and loud.',
      'Not your ball? Run to the net and show your hands.',
      'Throw it where they aren’t.',
    ],
    easier: 'Use a beach ball, and have both teams count crossings together.',
    harder: 'Play the third contact as a set, and later the first as a forearm pass.',
    court: { surface: 'volleyball', view: 'full' },
    diagram: `
      step 1 calls and catches the throw while 2 runs to the net
      cones at 15.4,29, 52,29, 15.4,71, 52,71
      B1 at 23,33 with ball
      B2 at 33,40
      A1 at 22,67
      A2 at 45,67
      B1 pass A1
      A2 move 46,54
      next 1 tosses to 2 and follows up to the net
      A1 pass A2
      A1 move 22,55
      next 2 tosses it up, and 1 catches and throws into the open space
      B2 at 45,43
      A2 set A1
      A1 attack 44,31
    `,
  },
  {
    id: 'volleyball-serve-your-team-across',
    name: 'Serve your team across',
    kind: 'game',
    intensity: 1,
    minutes: 10,
    ages: [9, ADULT_AGE],
    players: [4, 32],
    tags: ['serving', 'teamwork'],
    equipment: ['Net', 'Two balls per team', 'A flat marker per player'],
    setUp:
      'Two teams of up to eight line up behind the same end line, each using one half of the court’s width. Each sends a catcher to a marker 6 m beyond the net. Young players serve from 5 or 6 m. Use a second court past 16 players.',
    howItRuns:
      'Teammates serve one at a time. If a catcher takes the ball on the fly with a foot on their marker, the server runs around the post and adds a marker one big step from a teammate, so the target grows. After a miss, fetch the ball and rejoin the line. The first team all across wins; teams of two or three must cross three times. Move the first marker for each new race.',
    coachingPoints: [
      'Breathe, pick a catcher, then serve.',
      'Step straight at your target.',
      'Catchers: eyes on the server, and call the ball.',
    ],
    easier: 'Catchers may take two steps, and servers may move closer.',
    harder: 'Put the first marker in a deep corner, and let only the newest catcher take the ball.',
    court: { surface: 'volleyball', view: 'full' },
    diagram: `
      step Each team serves at its own catcher: 1 is on target, and 5 falls short
      queue A1 A2 A3 at left-serve left 0.5 going right with ball
      queue B5 B6 B7 at right-serve right 0.5 going left with ball
      A4 at far-left-seam left 0.2
      B8 at far-zone-5
      cones at A4 up 0.8, B8 up 0.8
      A1 attack A4
      B5 attack far-right-short down 1
      next After the catch, 1 runs around the post and joins the target
      A1 move far-zone-1 left 0.3 via left-sideline, left-post left 0.3, far-left-approach left 0.7
      next 2 now has two catchers to aim at
      cone at A1 up 0.8
      ball1 with A2
      ball2 with B6
      A2 attack A1
      B6 attack B8
    `,
  },
  {
    id: 'volleyball-over-and-off',
    name: 'Over the net and off',
    kind: 'game',
    intensity: 2,
    minutes: 8,
    ages: [10, ADULT_AGE],
    players: [4, 32],
    tags: ['ball control', 'passing', 'agility'],
    equipment: ['Net', 'A ball per game', 'Flat markers'],
    setUp:
      'Split the court lengthwise into two strips, 4.5 m wide and 6 m deep a side. Teams of two to four have one player on court and the rest in line behind the back markers. One net holds two games and 16 players; use a second for more.',
    howItRuns:
      'Start with an underhand toss over the net. Each side has one contact, a forearm pass or a set, with no jumping. After playing the ball, leave by the outer sideline and rejoin your line while the next teammate steps in. Every rally scores a point. Play to 11, then change opponents.',
    coachingPoints: [
      'Step in as your teammate plays it.',
      'In trouble? Send it high and deep.',
      'See where the new player is, and play away from them.',
    ],
    easier: 'Allow a bounce, or a first touch to yourself.',
    harder: 'Forearms only, on the full 9 m depth.',
    court: { surface: 'volleyball', view: 'full' },
    diagram: `
      step 1 plays the ball over in one touch and leaves by the sideline as 2 steps in
      cones at 50,23.7, 50,40, 50,60, 50,76.3, 15.4,23.7, 15.4,76.3
      A1 at 29,64 with ball
      queue A2 A3 at 35,80 going down
      B4 at 29,35
      queue B5 B6 at 35,20 going up
      A1 pass B4
      A1 move 35,90 via 10,71, 13,85
      A2 move 38,67
      next 4 returns it and leaves in the same way
      B4 pass A2
      B4 move 35,10 via 10,29, 13,15
      B5 move 38,33
    `,
  },
];
