import type { Printer } from '@/lib/print/printer';

/** Phone browsers go on reading the frame after `print` returns, for as long as their dialog is open. */
const FRAME_LIFE_MS = 5 * 60_000;

let lastFrame: HTMLIFrameElement | undefined;

/** expo-print would print the app's own page. The frame may run no script, so the app calls its `print`. */
export const printer: Printer = {
  async print({ title, html }) {
    const frame = Object.assign(document.createElement('iframe'), { title, srcdoc: html, inert: true });
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    Object.assign(frame.style, { position: 'fixed', width: '0', height: '0', border: '0' });
    lastFrame?.remove();
    lastFrame = frame;
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow?.print();
    setTimeout(() => frame.remove(), FRAME_LIFE_MS);
  },
};
