import { DEFAULT_SETTINGS } from '@/constants/settings';
import {
  describePoi,
  describeRouteNote,
  listRouteFigures,
  OPTION_LETTERS,
  SHAPE_LABELS,
} from '@/engine/format/routeText';
import type { RouteOption } from '@/types/route';
import type { Units } from '@/types/settings';

import type { TurnRecord } from './runConversation';

function formatOptionLines(option: RouteOption, index: number, units: Units): string[] {
  const figures = [SHAPE_LABELS[option.shape], ...listRouteFigures(option, units)];
  const details = [
    figures.join(' · '),
    ...option.pois.map((poi) => describePoi(poi, option.distanceKm, units)),
    ...option.notes.map((note) => describeRouteNote(note, units)),
  ];
  return [`  ${OPTION_LETTERS[index]}  ${option.name}`, ...details.map((detail) => `     ${detail}`)];
}

export function formatTurn(message: string, turn: TurnRecord, units: Units = DEFAULT_SETTINGS.units): string {
  const optionLines = turn.options.flatMap((option, index) => formatOptionLines(option, index, units));
  const chips = turn.chips.map((label) => `[${label}]`).join(' ');
  return [`> ${message}`, turn.reply, ...optionLines, chips, ''].join('\n');
}
