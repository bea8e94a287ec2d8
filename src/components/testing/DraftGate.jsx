import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Header, QueryView, Screen } from '..';
import { useTestDraft } from '../../hooks/useDraftEditor';
import { draftEndpoints } from '../../store/endpoints/drafts';
import { CurrentSiteGate } from '../sites/CurrentSiteGate';

function DraftStarter({ title }) {
  const isFocused = useIsFocused();
  const [startDraft, { isError, error }] =
    draftEndpoints.startDraft.useMutation();

  useEffect(() => {
    if (isFocused) {
      startDraft();
    }
  }, [isFocused, startDraft]);

  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={{ isError, error, refetch: startDraft }} />
    </Screen>
  );
}

/** Renders `children(testDraft)` once there is a current site and a new-test draft. */
export function DraftGate({ title, children }) {
  const testDraft = useTestDraft('new');
  return (
    <CurrentSiteGate title={title}>
      {() => (testDraft ? children(testDraft) : <DraftStarter title={title} />)}
    </CurrentSiteGate>
  );
}
