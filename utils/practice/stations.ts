import type { DrillFields } from '@/types/drill';
import type { Block, Station } from '@/types/plan';
import { joinFacts } from '@/utils/format';
import { newId } from '@/utils/ids';
import { newBlock, type NewBlock } from '@/utils/plan/blocks';
import { formatCountdown, MINUTE_SECONDS } from '@/utils/practice/durations';
import type { AthleteOnBoard } from '@/utils/team/attendance';

export function newStation(values: Partial<Station> = {}): Station {
  return { id: newId(), title: '', drillId: null, coach: '', area: '', ...values };
}

const DEFAULT_STATION_COUNT = 3;
const DEFAULT_ROTATION_MINUTES = 6;

export function createStationsBlock(): NewBlock {
  return newBlock('drill', {
    minutes: DEFAULT_STATION_COUNT * DEFAULT_ROTATION_MINUTES,
    stations: Array.from({ length: DEFAULT_STATION_COUNT }, () => newStation()),
  });
}

export function stationTitle(station: Pick<Station, 'title'>, index: number): string {
  return station.title.trim() || `Station ${index + 1}`;
}

/** "Dana · Far basket" */
export function stationFacts({ coach, area }: Station): string {
  return joinFacts(coach.trim(), area.trim());
}

/** A title that the coach wrote stays. One that came from the old drill follows the new. */
export function titleWithDrill(title: string, before: DrillFields | undefined, after: DrillFields): string {
  return title.trim() === '' || title === before?.name ? after.name : title;
}

/** The block's own drill moves to the first station. */
export function splitIntoStations(block: Block, drill: DrillFields | undefined): Partial<Block> {
  const first = newStation(drill && { title: drill.name, drillId: block.drillId });
  return {
    title: block.title === drill?.name ? '' : block.title,
    drillId: null,
    stations: [first, newStation()],
  };
}

export function mergeStations({ title, stations }: Block): Partial<Block> {
  const first = stations?.[0];
  return { title: title || first?.title, drillId: first?.drillId, stations: null };
}

/** "3 rotations of 5 min", "3 rotations of 3:20" */
export function formatRotations(minutes: number, count: number): string {
  const each =
    minutes % count === 0 ? `${minutes / count} min` : formatCountdown((minutes * MINUTE_SECONDS) / count);
  return `${count} rotations of ${each}`;
}

export const groupLetter = (group: number): string => String.fromCharCode('A'.charCodeAt(0) + group);

/** Group A starts at the first station, and at each rotation every group moves on to the next. */
export function groupAt(station: number, rotation: number, count: number): number {
  return (station + count - (rotation % count)) % count;
}

export function namesIn(athletes: readonly Pick<AthleteOnBoard, 'name' | 'state'>[]): string[] {
  return athletes.filter(({ state }) => state === 'in').map(({ name }) => name);
}

/** Like dealing cards, so sizes differ by at most one. */
export function dealIntoGroups<Member>(lineup: readonly Member[], count: number): Member[][] {
  return Array.from({ length: count }, (_, group) =>
    lineup.filter((_member, place) => place % count === group),
  );
}

/** Keeps groups even without dealing again: a latecomer moves nobody, and a leaver's place goes to the last in line. */
export function updateLineup(lineup: readonly string[], presentIds: readonly string[]): string[] {
  const present = new Set(presentIds);
  const everyone = [...new Set([...lineup, ...presentIds])];
  const spare = everyone.slice(present.size).filter((id) => present.has(id));
  return everyone.slice(0, present.size).map((id) => (present.has(id) ? id : spare.pop()!));
}
