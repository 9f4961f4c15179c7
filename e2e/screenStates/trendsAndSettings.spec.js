import { test } from '../support/screenStates';

test('Trends with too few sessions', async ({ app, checkState }) => {
  await app.open('?sessionCount=1');
  await app.tap('trends-link');
  await checkState('trends-too-few', app.getByText(app.strings.trends.tooFewTitle));
});

test('Trends with 14 sessions', async ({ app, checkState }) => {
  await app.open('?sessionCount=15&participantCount=1&protocolId=pvtb');
  await app.tap('trends-link');
  await checkState('trends-14-sessions', app.getByText(app.strings.trends.sessionCount(14)));
  await app.press(app.strings.trends.metrics.meanReciprocal, 'tab');
  await app.tap('over-time-plot');
  await checkState('trends-selected-point', app.getByTestId('selected-point'));
});

test('Trends with 1,000 sessions', async ({ app, checkState }) => {
  await app.open('?sessionCount=1084&participantCount=1&protocolId=pvtb');
  await app.tap('trends-link');
  await checkState('trends-1000-sessions', app.getByText(app.strings.trends.sessionCount(1000)));
});

test('protocol form', async ({ app, checkState }) => {
  const { settings } = app.strings;
  await app.open('?sessionCount=42');
  await app.tap('settings-link');
  await checkState('settings-default', app.getByTestId('isiMinMs-input'));
  await app.getByTestId('isiMinMs-input').fill('2000');
  await app.getByTestId('isiMaxMs-input').fill('1500');
  await checkState('settings-invalid', app.page.getByRole('alert'));
  await app.goBack();
  await checkState('settings-unsaved-changes', app.getByText(settings.leaveTitle));
  await app.press(app.strings.common.keepEditing);
  await app.getByTestId('isiMaxMs-input').fill('5000');
  await app.setFaults({ fail: 'write' });
  await app.tap('save-protocol-button');
  await checkState('settings-save-failed', app.getByText(settings.saveFailed));
  await app.setFaults({ fail: null });
  await app.tap('save-protocol-button');
  await checkState('settings-saved', app.getByText(settings.saved('3 min')));
  await app.press(settings.reset);
  await checkState('settings-reset', app.getByText(settings.resetHint));
});

test('data and About', async ({ app, checkState }) => {
  const { settings, about, common } = app.strings;
  await app.open('?sessionCount=42');
  await app.tap('settings-link');
  await app.getByText(about.title).scrollIntoViewIfNeeded();
  await checkState('settings-data', app.getByText(about.title));
  await app.getByText(about.title).tap();
  await checkState('settings-about', app.getByText(about.privacy));
  await app.press(common.close);
  await app.press(settings.deleteAll);
  await app.getByTestId('delete-all-input').fill('DELETE');
  await checkState('settings-typed-delete', app.getByText(settings.deleteAllMessage));
  await app.press(common.delete);
  await app.getByText(settings.deletedAll).waitFor();
  await app.tap('export-all-button');
  await checkState('export-nothing', app.getByText(app.strings.export.emptyTitle));
});

test('export that fails, then stalls', async ({ app, checkState }) => {
  await app.open('?sessionCount=1000&fail=export');
  await app.tap('settings-link');
  await app.tap('export-all-button');
  await checkState('export-failed', app.getByText(app.strings.export.failed));
  await app.setFaults({ fail: null });
  await app.pauseClock();
  await app.press(app.strings.common.retry);
  await app.advance(8);
  await app.setFaults({ hang: 'export' });
  await app.resumeClock();
  await checkState('export-progress', app.page.getByRole('progressbar'));
});
