import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from './Button';
import { MessageView } from './MessageView';
import { Screen } from './Screen';

function ScreenErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <MessageView
        icon="alert-circle-outline"
        tone="error"
        title="Something went wrong"
        message="This screen couldn’t be shown. Your saved walks and maps are safe."
      >
        <Button label="Try again" onPress={resetErrorBoundary} />
        {navigation.canGoBack() && <Button label="Go back" variant="secondary" onPress={navigation.goBack} />}
      </MessageView>
    </Screen>
  );
}

export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={ScreenErrorFallback}>{children}</ErrorBoundary>;
}
