import { ROUTE_COLORS } from '@/constants/theme';
import { OPTION_LETTERS } from '@/engine/format/routeText';
import { findLabelPositions } from '@/engine/geo/findLabelPositions';
import { toLatLon } from '@/engine/geo/measure';
import type { MapLine, MapMarker } from '@/types/map';
import type { RouteOption } from '@/types/route';

import {
  createArrowMarkers,
  createLetterMarker,
  createPoiMarker,
  createRouteLines,
  createStartMarker,
} from '../map/routeOverlays';

const SELECTED_LINE_STYLE = { width: 5 };
const UNSELECTED_LINE_STYLE = { width: 3, opacity: 0.55 };
const ARROW_COUNT = 4;

/** The selected option, or else the first, is drawn on top. */
export function createOptionLines(
  options: RouteOption[],
  selectedOption: RouteOption | undefined,
  onSelect: (optionId: string) => void,
): MapLine[] {
  const unselectedOptions = options.filter((option) => option !== selectedOption).reverse();
  const drawOrder = selectedOption ? [...unselectedOptions, selectedOption] : unselectedOptions;
  return drawOrder.flatMap((option) =>
    createRouteLines({
      id: `option-${option.id}`,
      points: option.geometry,
      color: ROUTE_COLORS[options.indexOf(option)],
      onPress: () => onSelect(option.id),
      ...(selectedOption && (option === selectedOption ? SELECTED_LINE_STYLE : UNSELECTED_LINE_STYLE)),
    }),
  );
}

export function createFadingLines(options: RouteOption[], opacity: number): MapLine[] {
  return options.flatMap((option, index) =>
    createRouteLines({
      id: `fading-${option.id}`,
      points: option.geometry,
      color: ROUTE_COLORS[index],
      opacity,
    }),
  );
}

export function createOptionMarkers(
  options: RouteOption[],
  selectedOption: RouteOption | undefined,
  onSelect: (optionId: string) => void,
): MapMarker[] {
  if (options.length === 0) return [];
  const labelPositions = findLabelPositions(options.map((option) => option.geometry));
  const letters = options.map((option, index) => ({
    ...createLetterMarker(OPTION_LETTERS[index], ROUTE_COLORS[index], labelPositions[index]),
    onPress: () => onSelect(option.id),
  }));
  const arrows = selectedOption
    ? createArrowMarkers(selectedOption, ROUTE_COLORS[options.indexOf(selectedOption)], ARROW_COUNT)
    : [];
  const pois = selectedOption?.pois ?? options.flatMap((option) => option.pois);
  const distinctPois = pois.filter((poi, index) => pois.findIndex(({ id }) => id === poi.id) === index);
  const start = toLatLon(options[0].geometry[0]);
  return [
    ...arrows,
    ...distinctPois.map((poi) => createPoiMarker(poi, start)),
    createStartMarker(start),
    ...letters,
  ];
}
