import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';
import { showToast } from '@/components/layout/toast';
import { describeWriteFailure } from '@/constants/text';
import { createGpxFile } from '@/engine/gpx/createGpxFile';
import { useServices } from '@/hooks/useAppContext';
import type { Route } from '@/types/route';

import { DeleteRouteDialog } from './DeleteRouteDialog';

interface RouteActionsSectionProps {
  route: Route;
  onDeleted: () => void;
}

export function RouteActionsSection({ route, onDeleted }: RouteActionsSectionProps): ReactElement {
  const services = useServices();
  const [isDeleting, setIsDeleting] = useState(false);

  function shareGpxFile(): void {
    services
      .shareFile(createGpxFile(route))
      .catch(() => showToast('error', describeWriteFailure('share the file')));
  }

  return (
    <>
      <Section>
        <ListRow
          icon="share-outline"
          title="Share GPX file"
          description="For a watch or another app"
          onPress={shareGpxFile}
        />
        <ListRow icon="trash-outline" tone="error" title="Delete walk" onPress={() => setIsDeleting(true)} />
      </Section>
      {isDeleting && (
        <DeleteRouteDialog route={route} onClose={() => setIsDeleting(false)} onDeleted={onDeleted} />
      )}
    </>
  );
}
