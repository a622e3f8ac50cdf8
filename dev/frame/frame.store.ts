import { create } from 'zustand';

interface FrameState {
  /** Applies to narrow windows; on wide ones the controls are always shown. */
  isPanelOpen: boolean;
  message: string | null;
}

export const useFrameStore = create<FrameState>(() => ({ isPanelOpen: false, message: null }));

export function showSimulatorMessage(message: string | null): void {
  useFrameStore.setState((state) => ({ message, isPanelOpen: state.isPanelOpen || message !== null }));
}
