import type { Station } from '@/types/plan';
import type { DrillsById } from '@/utils/analysis/block-findings';
import { formatTime } from '@/utils/format';
import { dealIntoGroups, groupAt, groupLetter, stationFacts, stationTitle } from '@/utils/practice/stations';
import { legend, stepStrip } from '@/utils/print/figures';
import { bullets, type Content, paragraph, tag } from '@/utils/print/markup';
import { timePlusMinutes } from '@/utils/wall-clock';

const DIAGRAM_BOX = { width: 104, height: 86 };

export function stationCards(stations: readonly Station[], drills: DrillsById): Content {
  const cards = stations.map((station, index) => {
    const drill = drills.get(station.drillId ?? '');
    const title = tag('h3', station.title.trim() && `${index + 1}. `, stationTitle(station, index));
    const words = [
      title,
      paragraph(stationFacts(station)),
      drill && [bullets(drill.coachingPoints), legend(drill)],
    ];
    return tag('div.station', drill && stepStrip(drill, DIAGRAM_BOX), tag('div.words', words));
  });
  return tag('div.stations', cards);
}

/** Which group is at which station from when. */
export function rotationTable(count: number, startTime: string, minutes: number): Content {
  const places = Array.from({ length: count }, (_, index) => index);
  const rows = places.map((rotation) =>
    tag(
      'tr',
      tag('th', formatTime(timePlusMinutes(startTime, Math.round((rotation * minutes) / count)))),
      places.map((station) => tag('td', `Group ${groupLetter(groupAt(station, rotation, count))}`)),
    ),
  );
  return tag(
    'table',
    tag(
      'tr',
      tag('th', 'From'),
      places.map((station) => tag('th', `Station ${station + 1}`)),
    ),
    rows,
  );
}

export function groupLists(count: number, names: readonly string[]): Content {
  return dealIntoGroups(names, count).map((members, group) =>
    paragraph(members.join(', '), `Group ${groupLetter(group)}:`),
  );
}
