import { useEffect, useReducer, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, ChipRow, PanelSection } from './PanelControls';
import PhoneControls from './PhoneControls';
import TagControls from './TagControls';
import AppText from '../../src/components/AppText';
import { spacing } from '../../src/theme/tokens';
import type { FakePhone } from '../../test/fakes/FakePhone';
import type { ScenarioName } from '../sample/scenarios';
import type { Simulator } from '../simulator/Simulator';

interface Props {
  simulator: Simulator;
  onLoadScenario(scenarioName: ScenarioName): void;
}

/** Describes the latest notifications, and the latest request of each other kind. */
function listSystemOutput({ notifier, permissions, systemUi }: FakePhone): string[] {
  return [
    ...notifier.shownNotifications.slice(-3).map(({ title }) => `Notification: ${title}`),
    ...systemUi.directionsRequests.slice(-1).map(({ label }) => `Maps app: route to ${label}`),
    ...systemUi.sharedTexts.slice(-1).map((text) => `Shared: ${text}`),
    ...systemUi.sharedFiles.slice(-1).map(({ fileName }) => `Shared: ${fileName}`),
    ...permissions.openedPages.slice(-1).map((page) => `System settings: ${page}`),
  ];
}

export default function SimulatorPanel({ simulator, onLoadScenario }: Props): ReactElement {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => simulator.changes.addListener(requestRender), [simulator]);
  const { notifier } = simulator.phone;
  const lastNotification = notifier.shownNotifications.at(-1);

  return (
    <ScrollView role="region" aria-label="Simulator" contentContainerStyle={styles.content}>
      <PanelSection title="Simulator">
        <ChipRow label="Data">
          <Chip label="Load sample data" onPress={() => onLoadScenario('sample')} />
          <Chip label="Load limits" onPress={() => onLoadScenario('limits')} />
          <Chip label="Reset" onPress={() => onLoadScenario('fresh')} />
        </ChipRow>
      </PanelSection>
      <TagControls simulator={simulator} />
      <PhoneControls simulator={simulator} />
      <PanelSection title="Sent to the system">
        <AppText variant="caption" tone="secondary">
          {listSystemOutput(simulator.phone).join('\n') || 'Nothing yet'}
        </AppText>
        {lastNotification && (
          <Chip
            label="Tap the last notification"
            onPress={() => notifier.tapNotification(lastNotification)}
          />
        )}
      </PanelSection>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
});
