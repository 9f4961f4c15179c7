import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { App } from '../App';
import { browserAdapters } from './adapters/browser';
import { createDownloadFiles } from './adapters/downloadFiles';
import { injectFaults } from './adapters/faults';
import { createMemoryStorage } from './adapters/memoryStorage';
import { createSampleValues } from './sample/sampleValues';

function parseQuery() {
  const entries = Array.from(new URLSearchParams(window.location.search));
  return Object.fromEntries(
    entries.map(([name, text]) => [name, /^\d+$/.test(text) ? Number(text) : text]),
  );
}

function createStorage(sampleOptions) {
  if (sampleOptions.sessionCount === undefined) return AsyncStorage;
  performance.mark('sample-start');
  const storage = createMemoryStorage(createSampleValues(sampleOptions));
  performance.measure('sample', 'sample-start');
  return storage;
}

const { fail, hang, ...sampleOptions } = parseQuery();
const faults = { fail, hang };
const adapters = injectFaults(
  { ...browserAdapters, storage: createStorage(sampleOptions), files: createDownloadFiles() },
  faults,
);

// Lets the console and the end-to-end tests change faults and inspect storage.
window.preview = { faults, storage: adapters.storage };

function PreviewApp() {
  return <App adapters={adapters} />;
}

registerRootComponent(PreviewApp);
