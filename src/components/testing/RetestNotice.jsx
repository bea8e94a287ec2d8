import { useNavigation } from '@react-navigation/native';
import { Banner, StatusBadge, Touchable } from '..';
import { formatDate } from '../../domain/dates';
import { listFailureReasons } from '../../domain/failureReasons';
import { formatTestType } from '../../domain/measurementKinds';
import { getDisplayStatus } from '../../domain/outcome';
import { isSameText, joinParts } from '../../domain/text';

/** Shows a known appliance's last test, and any move that saving would make. */
export function RetestNotice({
  editor: { testDraft, updateDraft, appliance, history },
}) {
  const navigation = useNavigation();
  if (
    testDraft.mode === 'edit' ||
    !appliance ||
    !isSameText(testDraft.idText, appliance.applianceId)
  ) {
    return null;
  }
  const lastTest = history.at(-1);
  const isAtOtherSite = appliance.siteId !== testDraft.siteId;
  const isInOtherRoom =
    !isAtOtherSite &&
    appliance.locationName !== null &&
    !isSameText(appliance.locationName, testDraft.locationName);

  return (
    <>
      <Touchable
        onPress={() =>
          navigation.navigate('Appliance', { applianceUuid: appliance.id })
        }
      >
        <Banner
          icon="history"
          tone={appliance.isFailed ? 'fail' : 'accent'}
          title={joinParts('Retest', appliance.description)}
          message={
            lastTest
              ? joinParts(
                  `Last tested ${formatDate(lastTest.testedAt)}`,
                  formatTestType(lastTest.testType),
                  ...listFailureReasons(lastTest),
                )
              : 'On the register, never tested'
          }
          accessory={
            lastTest && <StatusBadge status={getDisplayStatus(lastTest)} />
          }
        />
      </Touchable>
      {appliance.absenceReason === 'disposed' && (
        <Banner
          tone="warning"
          message="This was marked as disposed of. Saving puts it back in use."
        />
      )}
      {isAtOtherSite && (
        <Banner
          tone="warning"
          icon="mapPin"
          message={`Saving moves it here from ${appliance.siteName}.`}
        />
      )}
      {isInOtherRoom && (
        <Banner
          tone="warning"
          icon="mapPin"
          message={`Last seen in ${
            appliance.locationName
          }. It will be saved in ${testDraft.locationName || 'no location'}.`}
          actions={[
            {
              label: `Keep it in ${appliance.locationName}`,
              onPress: () =>
                updateDraft({ locationName: appliance.locationName }),
            },
          ]}
        />
      )}
    </>
  );
}
