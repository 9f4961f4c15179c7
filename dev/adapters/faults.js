/** The adapter methods that each fault name affects. */
const FAULT_METHODS = {
  write: ['setItem'],
  read: ['getItem', 'multiGet', 'getAllKeys'],
  remove: ['multiRemove'],
  export: ['appendText'],
  share: ['shareFile'],
};

function isAffected(faultName, methodName) {
  return FAULT_METHODS[faultName]?.includes(methodName);
}

function wrapMethods(adapter, faults) {
  const entries = Object.keys(adapter).map((methodName) => [
    methodName,
    async (...args) => {
      if (isAffected(faults.hang, methodName)) await new Promise(() => {});
      if (isAffected(faults.fail, methodName)) throw new Error(`Injected failure in ${methodName}`);
      return adapter[methodName](...args);
    },
  ]);
  return Object.fromEntries(entries);
}

/**
 * Returns `adapters` with injected faults. `faults.fail` names the calls that reject, and
 * `faults.hang` those that never settle. Both are read on every call, so they can change later.
 * `fail: 'render'` makes About throw while it renders.
 */
export function injectFaults(adapters, faults) {
  const { storage, files, device } = adapters;
  return {
    ...adapters,
    storage: wrapMethods(storage, faults),
    files: wrapMethods(files, faults),
    device: {
      description: device.description,
      get appVersion() {
        if (faults.fail === 'render') throw new Error('Injected failure in appVersion');
        return device.appVersion;
      },
    },
  };
}
