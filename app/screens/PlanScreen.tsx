import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { Screen, TAB_SCREEN_EDGES } from '@/components/layout/Screen';
import { ChatPanel } from '@/components/plan/ChatPanel';
import { PlanMap } from '@/components/plan/PlanMap';
import type { TabScreenProps } from '@/types/screens';

export function PlanScreen({ navigation }: TabScreenProps<'Plan'>): ReactElement {
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen edges={TAB_SCREEN_EDGES}>
        <PlanMap onRouteSaved={(routeId) => navigation.navigate('RouteDetail', { routeId })} />
        <ChatPanel />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
