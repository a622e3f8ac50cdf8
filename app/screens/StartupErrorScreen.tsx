import type { ReactElement } from 'react';

import { Button } from '@/components/layout/Button';
import { MessageView } from '@/components/layout/MessageView';
import { Screen } from '@/components/layout/Screen';
import { DatabaseVersionError } from '@/services/database/prepareDatabase';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactElement {
  return (
    <Screen>
      {error instanceof DatabaseVersionError ? (
        <MessageView
          icon="arrow-up-circle-outline"
          title="Fingerpost needs an update"
          message="Your walks were saved by a newer version of the app. They are untouched, and will be here once you update."
        />
      ) : (
        <MessageView
          icon="alert-circle-outline"
          tone="error"
          title="Your walks couldn’t be opened"
          message="The phone may be out of storage, or the saved data may be damaged. Nothing has been deleted. Free some space, then try again."
        >
          <Button label="Try again" onPress={onRetry} />
        </MessageView>
      )}
    </Screen>
  );
}
