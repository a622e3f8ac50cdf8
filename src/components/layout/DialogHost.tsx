import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** Registers an open dialog and returns the function that unregisters it. */
const RegisterDialogContext = createContext<(() => () => void) | null>(null);

export function useDialogRegistration(): void {
  const registerDialog = useContext(RegisterDialogContext);
  useEffect(() => registerDialog?.(), [registerDialog]);
}

/** Draws dialogs above `children`, and hides `children` from screen readers while one is open. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const [openDialogCount, setOpenDialogCount] = useState(0);
  const registerDialog = useCallback(() => {
    setOpenDialogCount((count) => count + 1);
    return () => setOpenDialogCount((count) => count - 1);
  }, []);

  return (
    <RegisterDialogContext value={registerDialog}>
      <Portal.Host>
        <View aria-hidden={openDialogCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </RegisterDialogContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
