import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';

import { getTotalFraction, type SaveStep } from './saveSteps';
import { ProgressBar } from '../../components/ProgressBar';
import { Spinner } from '../../components/Spinner';
import { Column, Row } from '../../components/Stack';
import { ThemedIcon } from '../../components/ThemedIcon';
import { ThemedText } from '../../components/ThemedText';
import { useAnnouncement } from '../../components/useAnnouncement';

export function SaveStepList({ steps }: { steps: SaveStep[] }) {
  const activeStep = steps.find(step => step.fraction < 1);
  useAnnouncement(activeStep ? `Saving: ${activeStep.label}` : null);
  return (
    <Column gap={12}>
      {steps.map(({ label, detail, fraction }, index) => (
        <Row key={index} gap={12}>
          {fraction < 1 ? <Spinner /> : <ThemedIcon icon={CircleCheck} color="success" />}
          <ThemedText style={styles.label}>{label}</ThemedText>
          <ThemedText variant="caption" color="onSurfaceVariant" style={styles.detail}>
            {detail}
          </ThemedText>
        </Row>
      ))}
      <ProgressBar label="Saving" fraction={getTotalFraction(steps)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  detail: { fontVariant: ['tabular-nums'] },
});
