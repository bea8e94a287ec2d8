import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useNotifications } from '../../context/NotificationProvider';
import { formatDate } from '../../domain/dates';
import { createEditDraft } from '../../domain/draft/testDraft';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useSetting } from '../../hooks/useSettings';
import { createRetestTarget, useStartTest } from '../../hooks/useStartTest';
import { resultEndpoints } from '../../store/endpoints/results';
import { setTestDraft } from '../../store/testDraftSlice';

const SIGNED_WARNING =
  'The customer signed for this test. Their signature will be marked “Changed since signing”.';

export function useReviewActions({ testRecord, appliance, isSigned }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { confirmAction } = useNotifications();
  const limitsEdition = useSetting('limitsEdition');
  const startTest = useStartTest();
  const requestDeletion = useDeleteAction(resultEndpoints.deleteTest);

  async function editTest() {
    if (
      !isSigned ||
      (await confirmAction({
        title: 'Edit a signed test?',
        message: SIGNED_WARNING,
        confirmLabel: 'Edit anyway',
      }))
    ) {
      dispatch(setTestDraft(createEditDraft(testRecord, { limitsEdition })));
      navigation.navigate('EditTest');
    }
  }

  async function deleteTest() {
    const isDeleted = await requestDeletion({
      id: testRecord.id,
      name: `the test of ${testRecord.applianceId}`,
      message: `The test of ${formatDate(
        testRecord.testedAt,
      )} and its photos cannot be brought back. ${
        isSigned ? SIGNED_WARNING : ''
      }`,
    });
    if (isDeleted) {
      navigation.goBack();
    }
  }

  return {
    editTest,
    deleteTest,
    retestAppliance: () => startTest('NewTest', createRetestTarget(appliance)),
  };
}
