import type { ReactElement, ReactNode } from 'react';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';

import { createStylesHook } from '@/hooks/useTheme';

/** The tab bar covers the bottom inset. */
export const TAB_SCREEN_EDGES: Edge[] = ['top', 'left', 'right'];

interface ScreenProps {
  /** The safe-area edges to pad; all four by default. */
  edges?: Edge[];
  children?: ReactNode;
}

export function Screen({ edges, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView edges={edges} style={styles.screen}>
      {children}
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
