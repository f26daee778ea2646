import { centerOf, touchDrag } from '@/dev/browser-actions';
import { inOrder } from '@/utils/edits/ordered-items';

export const court = (page) => page.getByRole('group', { name: 'Court', exact: true });
export const radio = (page, name) => page.getByRole('radio', { name, exact: true });

/** An object or a line, by the start of its name. */
export const item = (page, name) => court(page).getByRole('button', { name: new RegExp(`^${name}\\b`) });

export const storedSteps = async (coach, id) => inOrder((await coach.read('drills', id))?.steps ?? {});

/** A place is an element, or fractions of the court's width and height. */
export async function pointOf(page, place) {
  if (!Array.isArray(place)) return centerOf(place);
  const { x, y, width, height } = await court(page).boundingBox();
  return { x: x + place[0] * width, y: y + place[1] * height };
}

const pointsOf = (page, places) => Promise.all(places.map((place) => pointOf(page, place)));

export const finger = {
  async tap(page, place) {
    const { x, y } = await pointOf(page, place);
    await page.touchscreen.tap(x, y);
  },
  drag: async (page, ...places) => touchDrag(page, await pointsOf(page, places)),
  async spread(page, place, fromGap, toGap) {
    const { x, y } = await pointOf(page, place);
    const devTools = await page.context().newCDPSession(page);
    const send = (type, gap) =>
      devTools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: gap ? [-1, 1].map((side, id) => ({ id, x: x + (side * gap) / 2, y })) : [],
      });
    await send('touchStart', fromGap);
    for (let gap = fromGap + 10; gap <= toGap; gap += 10) await send('touchMove', gap);
    await send('touchEnd', 0);
  },
};

export const mouse = {
  async tap(page, place) {
    const { x, y } = await pointOf(page, place);
    await page.mouse.click(x, y);
  },
  async drag(page, ...places) {
    const [start, ...stops] = await pointsOf(page, places);
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    for (const { x, y } of stops) await page.mouse.move(x, y, { steps: 6 });
    await page.mouse.up();
  },
};
