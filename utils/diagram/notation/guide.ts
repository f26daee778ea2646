import { COURT_SPOTS } from '@/constants/courts/spots';
import { MARKER } from '@/constants/diagram';
import { LIMITS } from '@/constants/limits';
import type { Court } from '@/types/drill';
import { canvasOf } from '@/utils/diagram/canvas';
import { verbOf } from '@/utils/diagram/notation/actions';
import { spotsOf } from '@/utils/diagram/spots';
import { lineKindsOf, lineStyle } from '@/utils/diagram/vocabulary';

/** Everything needed to write a diagram on this court, short enough for a prompt. It ends with an example. */
export function notationGuide(court: Court): string {
  const { surface } = court;
  const { width, height } = canvasOf(court);
  const paces = (length: number): number => Math.round(length / MARKER.pace);
  const verbs = (isFlight: boolean): string =>
    lineKindsOf(surface)
      .filter((kind) => lineStyle(surface, kind).isFlight === isFlight)
      .map((kind) => verbOf(surface, kind))
      .join(', ');

  return `A diagram is plain text, one statement a line. In each step, place objects first, then list actions in the order they happen.
step CAPTION: starts an empty step.
next CAPTION: starts a step with everything where the last step left it.
NAME ["label"] at PLACE [facing WAY] [with ball]: places or moves an object. Players are A1, A2, … and opponents B1, B2, … (or a role, as in BGK); also coach, cone, ball, goal, net, and text "words".
cones at PLACE, PLACE, …: places several, named cone1, cone2, …
queue A1 A2 A3 at PLACE going WAY [with ball | with balls]: a line of players, the first at PLACE.
ball1 with A2: hands over a ball. remove NAME: takes an object away.
PLAYER VERB PLACE [via PLACE, …]: an action from wherever that player has got to; "via" curves it through those places. Verbs that move the player: ${verbs(false)}. Verbs that send the ball: ${verbs(true)}.
PLACE is a spot, an object's name, or x,y in percent from the top left. Offsets in paces may follow, as in "A1 up 2 left 0.5". WAY is up, down, left or right on the page.
The view is ${paces(width)} paces wide and ${paces(height)} high. Keep players at least 1 pace apart and lines at least 2 paces long. At most ${LIMITS.stepsPerDrill} steps, each with ${LIMITS.objectsPerStep} objects and ${LIMITS.linesPerStep} actions.
${COURT_SPOTS[surface].layout}
Spots: ${[...spotsOf(court).keys()].join(', ')}.
Example:
step 1 passes and goes past the defender
A1 at 50,80 with ball
A2 at 80,60
B1 at A1 up 2
A1 ${verbOf(surface, 'pass')} A2
A1 ${verbOf(surface, 'run')} 50,40 via B1 left 1.5
next 2 returns the ball
A2 ${verbOf(surface, 'pass')} A1`;
}
