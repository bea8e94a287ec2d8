import { removeDuplicates } from '../domain/collections';
import { isSameText } from '../domain/text';
import { useQueryData } from './useQueryData';
import { draftEndpoints } from '../store/endpoints/drafts';
import { listEndpoints } from '../store/endpoints/lists';
import { useCommand } from './useCommand';
import { useListItems } from './useListItems';

/** Returns picker `options` in list order, and `rankedOptions` with the most used first. */
export function useDescriptionOptions() {
  const listed = useListItems('description').map(({ value }) => value);
  const recent = useQueryData(listEndpoints.listCommonDescriptions) ?? [];
  const common = recent.map(
    text => listed.find(value => isSameText(value, text)) ?? text,
  );
  const toOptions = descriptions =>
    removeDuplicates(descriptions).map(value => ({ value, label: value }));
  return {
    options: toOptions([...listed, ...common]),
    rankedOptions: toOptions([...common, ...listed]),
  };
}

/** Returns a function that sets the draft's description and applies its profile. */
export function useChooseDescription(testDraft) {
  const chooseDescription = useCommand(
    draftEndpoints.chooseDescription,
    'Description not set',
  );
  return description => chooseDescription({ testDraft, description });
}
