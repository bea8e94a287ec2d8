import { Header, Screen, ScrollContent } from '../../components';
import { ResistanceCalculator } from '../../components/calculators/ResistanceCalculator';

export function ResistanceCalculatorScreen() {
  return (
    <Screen header={<Header title="Resistance Calculator" />}>
      <ScrollContent>
        <ResistanceCalculator />
      </ScrollContent>
    </Screen>
  );
}
