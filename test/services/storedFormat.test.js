import { createFakeStorage } from '../fakes/fakeStorage';
import FIXTURE from '../fixtures/formatVersion1.json';
import { openStore } from '../support/records';

// The fixture is what release 1.0.0 stores. Every later release must open it, so never edit it.

const COMPLETED_ID = '3f2b8c1e-6a4d-4e7b-9c15-0d8e2f6a7b41';
const ABORTED_ID = '9a7d4e20-1b3c-4f68-8e52-c4b7a1d90f36';
const RUNNING_ID = 'c51e9f73-8d2a-4b06-a3f4-7e19b6d5c280';

function openFixture() {
  const entries = Object.entries(FIXTURE).map(([key, value]) => [key, JSON.stringify(value)]);
  return openStore(createFakeStorage(new Map(entries)));
}

function getFields(key) {
  const { formatVersion, ...fields } = FIXTURE[`wakemark:${key}`];
  return fields;
}

test.each([COMPLETED_ID, ABORTED_ID])('opens the finished session %s whole', async (sessionId) => {
  const store = await openFixture();
  expect(await store.getSession(sessionId)).toEqual(getFields(`session:${sessionId}`));
});

test('opens the running session as aborted, with its trials', async () => {
  const store = await openFixture();
  expect(await store.getSession(RUNNING_ID)).toMatchObject({
    session: { status: 'aborted' },
    trials: getFields(`session:${RUNNING_ID}`).trials,
  });
});

test('lists every session', async () => {
  expect((await openFixture()).listSessions().rows).toMatchObject([
    { id: RUNNING_ID, status: 'aborted' },
    { id: ABORTED_ID, participant: null, medianRt: null, config: { id: 'pvt5', lapseMs: 450 } },
    { id: COMPLETED_ID, participant: 'Müller 李', medianRt: 288.1, lapses: 2, timeouts: 1 },
  ]);
});

test('opens the preferences', async () => {
  expect(await (await openFixture()).getPrefs()).toEqual(getFields('prefs'));
});

test('opens the edited protocol', async () => {
  expect(await (await openFixture()).getConfigs()).toMatchObject(getFields('configs'));
});
