// The package's index would bundle the font of every icon set.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the enclosing control or the adjacent text carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
