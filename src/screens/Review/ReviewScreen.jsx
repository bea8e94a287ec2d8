import { useNavigation } from '@react-navigation/native';
import {
  ActionSheet,
  Banner,
  BottomSheet,
  Button,
  DeferredContent,
  Header,
  IconButton,
  Screen,
  ScrollContent,
} from '../../components';
import { ApplianceLabel } from '../../components/labels/ApplianceLabel';
import { RecordScreen } from '../../components/layout/RecordScreen';
import { OutcomeCard } from '../../components/records/OutcomeCard';
import { ReadingChart } from '../../components/records/ReadingChart';
import { StatedFailureBanner } from '../../components/testing/StatedFailureBanner';
import { useTheme } from '../../context/ColorSchemeProvider';
import { formatDateTime } from '../../domain/dates';
import { formatTestType } from '../../domain/measurementKinds';
import { getDisplayStatus } from '../../domain/outcome';
import { selectKeySeries } from '../../domain/readingTrend';
import { formatApplianceTitle, joinParts } from '../../domain/text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePrintLabel } from '../../hooks/usePrintLabel';
import { resultEndpoints } from '../../store/endpoints/results';
import { MeasurementList } from './MeasurementList';
import { PhotoGallery } from './PhotoGallery';
import { TestDetails } from './TestDetails';
import { useReviewActions } from './useReviewActions';
import { VisualSummary } from './VisualSummary';

function Review({ review }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const labelSheet = useDisclosure();
  const { printLabel } = usePrintLabel();
  const { editTest, deleteTest, retestAppliance } = useReviewActions(review);
  const { testRecord, appliance, history } = review;
  const title = formatApplianceTitle(testRecord);
  const series = selectKeySeries(testRecord, history);
  const showAppliance = () =>
    navigation.navigate('Appliance', { applianceUuid: appliance.id });

  return (
    <Screen
      header={
        <Header
          title="Review Result"
          rightAction={
            <IconButton
              icon="more"
              label="Result options"
              onPress={menu.open}
            />
          }
        />
      }
      footer={
        <>
          <Button
            variant="outline"
            icon="pencil"
            label="Edit"
            onPress={editTest}
          />
          <Button
            icon="printer"
            label="Print Label"
            onPress={labelSheet.open}
            style={tw`flex-1`}
          />
        </>
      }
    >
      <ScrollContent>
        <OutcomeCard
          status={getDisplayStatus(testRecord)}
          title={title}
          subtitle={joinParts(
            testRecord.locationName,
            formatTestType(testRecord.testType),
          )}
          footnote={joinParts(
            formatDateTime(testRecord.testedAt),
            testRecord.repairInfo?.split('\n')[0],
          )}
        />
        {testRecord.overallStatus === 'fail' && Boolean(appliance.isFailed) && (
          <Button
            variant="outline"
            icon="wrench"
            label="Repair and retest"
            onPress={retestAppliance}
          />
        )}
        {testRecord.overallStatus === 'pass' && Boolean(appliance.isFailed) && (
          <Banner
            tone="fail"
            message="This appliance is now recorded as failed. See its full history."
          />
        )}
        <StatedFailureBanner statedFailure={testRecord.statedFailure} />
        <MeasurementList measurements={testRecord.measurements} />
        {series && <ReadingChart series={series} />}
        <VisualSummary testRecord={testRecord} />
        <DeferredContent>
          <PhotoGallery photos={testRecord.photos} />
          <TestDetails review={review} onShowAppliance={showAppliance} />
        </DeferredContent>
      </ScrollContent>
      {menu.isOpen && (
        <ActionSheet
          title={title}
          actions={[
            {
              icon: 'history',
              title: 'Appliance history',
              onPress: showAppliance,
            },
            { icon: 'repeat', title: 'Test again', onPress: retestAppliance },
            {
              icon: 'trash',
              tone: 'fail',
              title: 'Delete result',
              onPress: deleteTest,
            },
          ]}
          onClose={menu.close}
        />
      )}
      {labelSheet.isOpen && (
        <BottomSheet
          title="Label"
          subtitle={title}
          footer={
            <Button
              icon="printer"
              label="Print"
              onPress={() => printLabel(appliance.id).then(labelSheet.close)}
            />
          }
          onClose={labelSheet.close}
        >
          <ApplianceLabel testRecord={testRecord} />
        </BottomSheet>
      )}
    </Screen>
  );
}

export function ReviewScreen({ route }) {
  return (
    <RecordScreen
      title="Review Result"
      query={resultEndpoints.loadReview.useQuery(route.params.testId)}
    >
      {review => <Review review={review} />}
    </RecordScreen>
  );
}
