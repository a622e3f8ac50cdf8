import { type ReactElement, useState } from 'react';

import { ConfirmationDialog } from '@/components/layout/ConfirmationDialog';
import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';
import { showToast } from '@/components/layout/toast';
import { describeWriteFailure } from '@/constants/text';
import { formatMegabytes } from '@/engine/format/formatMegabytes';
import { useStoreState } from '@/hooks/useAppContext';

export function StorageSection(): ReactElement {
  const totalBytes = useStoreState('packs', (state) => state.totalBytes);
  const hasPacks = useStoreState('packs', (state) => Object.keys(state.packs).length > 0);
  const deleteAllPacks = useStoreState('packs', (state) => state.deleteAllPacks);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteAllPacks().then(
      () => showToast('success', 'All maps deleted'),
      () => showToast('error', describeWriteFailure('delete the maps')),
    );
  }

  return (
    <>
      <Section title="Offline maps">
        <ListRow icon="map-outline" title="Storage used" value={formatMegabytes(totalBytes)} />
        <ListRow
          icon="trash-outline"
          tone="error"
          title="Delete all maps"
          isDisabled={!hasPacks}
          onPress={() => setIsConfirming(true)}
        />
      </Section>
      {isConfirming && (
        <ConfirmationDialog
          title="Delete all maps?"
          message={`This frees ${formatMegabytes(totalBytes)}. Your saved walks stay, and you can download their maps again.`}
          icon="trash-outline"
          confirmLabel="Delete"
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
