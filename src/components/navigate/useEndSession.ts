import { showToast } from '@/components/layout/toast';
import { useStoreState } from '@/hooks/useAppContext';

/** Returns a function that ends the session and reports a failure to delete it. */
export function useEndSession(): () => void {
  const endSession = useStoreState('navigation', (state) => state.endSession);
  return () => {
    endSession().catch(() =>
      showToast('error', 'This walk couldn’t be cleared, so you may be offered it again.'),
    );
  };
}
