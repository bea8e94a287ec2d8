import { useRef } from 'react';
import { Banner, Button, QueryView } from '..';
import { useCommand } from '../../hooks/useCommand';
import { useSettings } from '../../hooks/useSettings';
import { labelEndpoints } from '../../store/endpoints/labels';
import { LabelPreview } from './LabelPreview';

/** The label of the appliance that `testRecord` belongs to, with a share button. */
export function ApplianceLabel({
  testRecord: { id, applianceUuid, applianceId },
}) {
  const payloadQuery = labelEndpoints.loadLabelPayload.useQuery({
    applianceUuid,
    settings: useSettings(),
  });
  const shareLabelImage = useCommand(
    labelEndpoints.shareLabelImage,
    'Label not shared',
  );
  const svgRef = useRef(null);

  function shareImage() {
    svgRef.current.toDataURL(pngBase64 =>
      shareLabelImage({ applianceId, pngBase64 }),
    );
  }

  return (
    <QueryView query={payloadQuery}>
      {payload =>
        payload && (
          <>
            {payload.testId !== id && (
              <Banner message="A label always shows the appliance’s latest test, which is newer than this one." />
            )}
            <LabelPreview payload={payload} svgRef={svgRef} />
            <Button
              variant="link"
              isCompact
              icon="share"
              label="Share as image"
              onPress={shareImage}
            />
          </>
        )
      }
    </QueryView>
  );
}
