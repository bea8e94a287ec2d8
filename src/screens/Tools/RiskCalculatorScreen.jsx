import { Header, Screen, ScrollContent } from '../../components';
import { RiskCalculator } from '../../components/calculators/RiskCalculator';

export function RiskCalculatorScreen() {
  return (
    <Screen header={<Header title="Risk Calculator" />}>
      <ScrollContent>
        <RiskCalculator />
      </ScrollContent>
    </Screen>
  );
}
