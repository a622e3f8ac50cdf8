import { type ReactNode, useEffect, useState } from 'react';

import { MessageView } from '@/components/layout/MessageView';

const LOCK_NAME = 'fingerpost-database';

/** Renders `children` in one tab at a time, because the browser's SQLite files cannot be shared. */
export function SingleTabGate({ children }: { children: ReactNode }): ReactNode {
  const [lockStatus, setLockStatus] = useState<'requested' | 'blocked' | 'held'>('requested');

  useEffect(() => {
    // The promise never settles, so the lock is released only when the tab closes or reloads.
    const holdLock = (): Promise<void> => new Promise(() => setLockStatus('held'));
    void navigator.locks.request(LOCK_NAME, { ifAvailable: true }, (lock) => {
      if (lock) return holdLock();
      // Fast Refresh runs this effect again in the tab that holds the lock.
      setLockStatus((status) => (status === 'held' ? status : 'blocked'));
      return navigator.locks.request(LOCK_NAME, holdLock);
    });
  }, []);

  if (lockStatus === 'blocked') {
    return (
      <MessageView
        icon="browsers-outline"
        title="Fingerpost is open in another tab"
        message="Close that tab, and it will open here."
      />
    );
  }
  return lockStatus === 'held' && children;
}
