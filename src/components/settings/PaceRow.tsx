import { type ReactElement, useState } from 'react';

import type { IconName } from '@/components/layout/Icon';
import { ListRow } from '@/components/layout/ListRow';
import { TextFieldDialog } from '@/components/layout/TextFieldDialog';
import { DEFAULT_SETTINGS } from '@/constants/settings';
import { createPaceSchema, type PaceKey } from '@/engine/settings/createPaceSchema';
import { formatPace, getDisplayedPace, parsePaceKmh, SPEED_UNIT_LABELS } from '@/engine/settings/pace';
import { useSettings, useStoreState } from '@/hooks/useAppContext';

const PACE_ROWS: Record<PaceKey, { title: string; icon: IconName }> = {
  paceWalk: { title: 'Walking pace', icon: 'footsteps-outline' },
  paceRun: { title: 'Running pace', icon: 'walk-outline' },
};

export function PaceRow({ paceKey }: { paceKey: PaceKey }): ReactElement {
  const { units, [paceKey]: paceKmh } = useSettings();
  const updateSettings = useStoreState('settings', (state) => state.updateSettings);
  const [isEditing, setIsEditing] = useState(false);
  const { title, icon } = PACE_ROWS[paceKey];

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={formatPace(paceKmh, units)}
        actionIcon="chevron-forward"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextFieldDialog
          title={title}
          label={`Pace on level ground (${SPEED_UNIT_LABELS[units]})`}
          hint={`${formatPace(DEFAULT_SETTINGS[paceKey], units)} is typical.`}
          initialText={String(getDisplayedPace(paceKmh, units))}
          schema={createPaceSchema(paceKey, units)}
          keyboardType="numbers-and-punctuation"
          onSave={(text) => updateSettings({ [paceKey]: parsePaceKmh(text, units) })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
