import { LIGHT_COLORS, ON_ROUTE_COLOR, ROUTE_COLORS } from '@/constants/theme';

/** The map is light in both colour schemes. */
export const MAP_COLORS = {
  route: ROUTE_COLORS[0],
  walked: LIGHT_COLORS.fieldBorder,
  connector: LIGHT_COLORS.text,
  position: LIGHT_COLORS.primary,
  stalePosition: LIGHT_COLORS.textSecondary,
  positionCasing: ON_ROUTE_COLOR,
  accuracyStroke: `${LIGHT_COLORS.primary}66`,
  accuracyFill: `${LIGHT_COLORS.primary}1F`,
  ground: '#F1F0E6',
  path: '#3F6B4A',
  road: '#B9B4A3',
} as const;
