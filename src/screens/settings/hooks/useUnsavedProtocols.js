import { createFormValues } from '../../../domain/protocolForm';
import { useSettings } from '../../../hooks/useRuntime';

/** Returns the saved config of each protocol whose draft differs from it. */
export function useUnsavedProtocols() {
  const configs = useSettings((state) => state.configs);
  const drafts = useSettings((state) => state.drafts);
  return Object.values(configs).filter((config) => {
    const draft = drafts[config.id];
    const savedEntries = Object.entries(createFormValues(config));
    return draft && savedEntries.some(([field, value]) => draft[field] !== value);
  });
}
