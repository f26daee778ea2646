import { writeFileSync } from 'node:fs';

const RATE = 16_000;
const SECONDS = 1.1;

/** Three rising notes, high enough for a phone's speaker to carry across a gym. */
const NOTES = [
  { hertz: 1319, from: 0, length: 0.2 },
  { hertz: 1661, from: 0.2, length: 0.2 },
  { hertz: 1976, from: 0.4, length: 0.7 },
];

function levelAt(time: number): number {
  const { hertz, from, length } = NOTES.findLast((note) => note.from <= time)!;
  const age = time - from;
  const envelope = Math.min(1, age / 0.005) * (1 - (age / length) ** 2);
  const phase = 2 * Math.PI * hertz * age;
  return envelope * (0.8 * Math.sin(phase) + 0.2 * Math.sin(2 * phase));
}

const samples = Int16Array.from({ length: RATE * SECONDS }, (_, index) => 32_000 * levelAt(index / RATE));

const words = (...values: number[]): Buffer => Buffer.from(Uint16Array.from(values).buffer);
const longs = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);

function chunk(name: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), longs(body.length), body]);
}

// PCM, one channel; samples and bytes a second; bytes and bits a sample.
const format = chunk('fmt ', words(1, 1), longs(RATE, RATE * 2), words(2, 16));

writeFileSync(
  'assets/sounds/change.wav',
  chunk('RIFF', Buffer.from('WAVE'), format, chunk('data', Buffer.from(samples.buffer))),
);
