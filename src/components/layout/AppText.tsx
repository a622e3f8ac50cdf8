import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { type ColorToken, TYPOGRAPHY } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorToken;
  children: ReactNode;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return <Text {...textProps} style={[TYPOGRAPHY[variant], { color: colors[color] }, style]} />;
}
