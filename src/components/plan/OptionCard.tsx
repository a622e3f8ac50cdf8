import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { type ColorToken, RADII, ROUTE_COLORS, SPACING } from '@/constants/theme';
import {
  describePoi,
  describeRouteNote,
  listRouteFigures,
  OPTION_LETTERS,
  SHAPE_LABELS,
} from '@/engine/format/routeText';
import { useSettings } from '@/hooks/useAppContext';
import { createStylesHook } from '@/hooks/useTheme';
import type { RouteOption } from '@/types/route';

import { AppText } from '../layout/AppText';
import { Icon, type IconName } from '../layout/Icon';
import { MapBadge } from '../map/MapBadge';
import { POI_ICONS } from '../map/routeOverlays';

export const OPTION_CARD_WIDTH = 276;

interface OptionCardProps {
  option: RouteOption;
  index: number;
  isSelected: boolean;
  onPress: () => void;
}

function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

function DetailLine({
  icon,
  color,
  text,
}: {
  icon: IconName;
  color: ColorToken;
  text: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="caption" color={color} style={styles.fill}>
        {text}
      </AppText>
    </View>
  );
}

export function OptionCard({ option, index, isSelected, onPress }: OptionCardProps): ReactElement {
  const styles = useStyles();
  const { units } = useSettings();
  const figures = listRouteFigures(option, units);
  const terrain = [SHAPE_LABELS[option.shape], `${option.pathMix.road}% on lanes and roads`];
  const pois = option.pois.map((poi) => describePoi(poi, option.distanceKm, units));
  const notes = option.notes.map((note) => describeRouteNote(note, units));

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[
        `Option ${OPTION_LETTERS[index]}`,
        option.name,
        ...figures,
        ...terrain,
        ...pois,
        ...notes,
      ].join(', ')}
      onPress={onPress}
      style={({ pressed }) => [styles.card, isSelected && styles.selected, pressed && styles.pressed]}
    >
      <View style={styles.header}>
        <MapBadge letter={OPTION_LETTERS[index]} color={ROUTE_COLORS[index]} size={26} />
        <AppText variant="label" numberOfLines={2} style={styles.fill}>
          {option.name}
        </AppText>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isSelected ? 'primary' : 'fieldBorder'}
        />
      </View>
      <AppText variant="bodyStrong">{figures.map(preventLineBreaks).join(' · ')}</AppText>
      <DetailLine
        icon={option.shape === 'circular' ? 'refresh-outline' : 'swap-horizontal-outline'}
        color="textSecondary"
        text={terrain.join(' · ')}
      />
      {option.pois.map((poi, poiIndex) => (
        <DetailLine key={poi.id} icon={POI_ICONS[poi.kind]} color="textSecondary" text={pois[poiIndex]} />
      ))}
      {notes.length > 0 && (
        <DetailLine icon="alert-circle-outline" color="amberText" text={notes.join(' · ')} />
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    width: OPTION_CARD_WIDTH,
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  pressed: { backgroundColor: colors.primaryTint },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  detail: { flexDirection: 'row', gap: 6 },
  fill: { flex: 1 },
}));
