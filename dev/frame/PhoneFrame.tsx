import './frame.css';
import './panel.css';

import type { CSSProperties, ReactElement, ReactNode } from 'react';

import { useColors } from '@/hooks/useTheme';

import { ControlPanel } from './ControlPanel';
import { startMouseDragScroll } from './startMouseDragScroll';

/** Shows the app at phone size beside the simulator's controls, or alone in a narrow window. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactElement {
  const colorVariables: CSSProperties = Object.fromEntries(
    Object.entries(useColors()).map(([token, color]) => [`--${token}`, color]),
  );
  return (
    <div className="workspace" style={colorVariables}>
      <main className="phone" onPointerDown={startMouseDragScroll}>
        {children}
      </main>
      <ControlPanel />
    </div>
  );
}
