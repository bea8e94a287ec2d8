import {
  EmptyState,
  Header,
  ProgressDialog,
  Screen,
  ScrollContent,
} from '../../components';
import { formatCount, joinParts } from '../../domain/text';
import { ImportColumns } from './ImportColumns';
import { ImportPreview } from './ImportPreview';
import { UndoImportBanner } from './UndoImportBanner';
import { useImportFlow } from './useImportFlow';

const TASK_TITLES = {
  file: 'Reading the file',
  columns: 'Checking the rows',
  preview: 'Importing',
  done: 'Reading the file',
};

function describeStage(
  { stage, fileError, summary, skippedRowCount, chooseFile },
  navigation,
) {
  if (stage === 'done') {
    return {
      icon: 'check',
      tone: 'pass',
      title: 'Import finished',
      message: joinParts(
        formatCount(summary.applianceCount, 'appliance'),
        formatCount(summary.testCount, 'test'),
        `${formatCount(skippedRowCount, 'row')} skipped`,
      ),
      actions: [
        { label: 'Done', onPress: navigation.goBack },
        { label: 'Import another file', onPress: chooseFile },
      ],
    };
  }
  if (fileError) {
    return {
      icon: 'alert',
      tone: 'fail',
      title: 'This file cannot be imported',
      message: fileError,
      actions: [{ label: 'Choose another file', onPress: chooseFile }],
    };
  }
  return {
    icon: 'spreadsheet',
    title: 'Bring in a register',
    message:
      'Choose a CSV or Excel file with a row for each appliance or test. You see what will change before anything is saved.',
    actions: [
      { label: 'Choose a file', icon: 'fileImport', onPress: chooseFile },
    ],
  };
}

export function ImportScreen({ navigation }) {
  const flow = useImportFlow();
  const { stage } = flow;
  return (
    <>
      {stage === 'columns' && <ImportColumns flow={flow} />}
      {stage === 'preview' && <ImportPreview flow={flow} />}
      {(stage === 'file' || stage === 'done') && (
        <Screen header={<Header title="Import" />}>
          <ScrollContent>
            <EmptyState {...describeStage(flow, navigation)} />
            {stage === 'done' && <UndoImportBanner />}
          </ScrollContent>
        </Screen>
      )}
      <ProgressDialog title={TASK_TITLES[stage]} task={flow.task} />
    </>
  );
}
