import { useState } from 'react';
import {
  Banner,
  Button,
  Header,
  Screen,
  ScrollContent,
} from '../../components';
import { ScopeFields } from '../../components/records/ScopeFields';
import { CsvExport } from '../../components/transfer/CsvExport';
import { useTheme } from '../../context/ColorSchemeProvider';
import { formatCount } from '../../domain/text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useQueryData } from '../../hooks/useQueryData';
import { resultEndpoints } from '../../store/endpoints/results';

export function ExportScreen() {
  const { tw } = useTheme();
  const [filter, setFilter] = useState({});
  const csvExport = useDisclosure();
  const testCount = useQueryData(resultEndpoints.countTests, filter);

  return (
    <Screen
      header={<Header title="Export CSV" />}
      footer={
        <Button
          icon="share"
          label={
            testCount ? `Export ${formatCount(testCount, 'test')}` : 'Export'
          }
          disabled={testCount === 0}
          onPress={csvExport.open}
          style={tw`flex-1`}
        />
      }
    >
      <ScrollContent>
        <ScopeFields
          filter={filter}
          onChange={changes => setFilter({ ...filter, ...changes })}
        />
        {testCount === 0 ? (
          <Banner
            tone="warning"
            message="No tests match. Choose another customer, site or dates."
          />
        ) : (
          <Banner message="One row for each test, with every field, including prices and private notes. For a customer’s copy, use Job Completion." />
        )}
      </ScrollContent>
      {csvExport.isOpen && (
        <CsvExport filter={filter} onClose={csvExport.close} />
      )}
    </Screen>
  );
}
