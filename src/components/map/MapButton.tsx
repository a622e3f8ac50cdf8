import type { ComponentProps, ReactElement } from 'react';

import { FLOATING_SHADOW, SIZES } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { IconButton } from '../layout/IconButton';

/** A round button that floats over the map. */
export function MapButton(props: Omit<ComponentProps<typeof IconButton>, 'style'>): ReactElement {
  const styles = useStyles();
  return <IconButton {...props} style={styles.button} />;
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: SIZES.mapButton,
    height: SIZES.mapButton,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
