import { test } from '../support/screenStates';

test('empty History', async ({ app, checkState }) => {
  await app.open();
  await app.tap('history-link');
  await checkState('history-empty', app.getByText(app.strings.history.emptyTitle));
});

test('History list and filters', async ({ app, checkState }) => {
  const { history, participant, common } = app.strings;
  await app.open('?sessionCount=12');
  await app.tap('history-link');
  await checkState('history-list', app.getByTestId('history-row'));
  await app.press(new RegExp(`^${participant.label}: `));
  await app.page.getByRole('combobox').selectOption({ label: 'P022' });
  await checkState('history-filter-sheet', app.page.getByRole('combobox'));
  await app.press(common.done);
  await app.pickFilter(history.protocolFilter, '10 min');
  await checkState('history-no-match', app.getByText(history.noMatchTitle));
});

test('History selection, export and deletion', async ({ app, checkState }) => {
  const { strings } = app;
  await app.open('?sessionCount=12');
  await app.tap('history-link');
  await app.press(strings.history.select);
  for (const index of [0, 1, 2]) await app.getByTestId('history-row').nth(index).tap();
  await checkState('history-selection', app.getByText(strings.history.selectedCount(3)));
  await app.press(strings.export.exportCsv);
  await checkState('export-ready', app.getByTestId('share-sessions-button'));
  await app.press(strings.export.addTiming);
  await app.tap('share-timing-button');
  await checkState('export-share-closed', app.getByText(strings.export.shareClosed));
  await app.press(strings.common.close);
  await app.press(strings.common.delete);
  await checkState('history-delete-confirmation', app.getByText(strings.history.deleteTitle(3)));
  await app.setFaults({ fail: 'remove' });
  await app.press(strings.common.delete);
  await checkState('history-delete-failed', app.getByText(strings.history.deleteFailed));
});

test('unreadable records, and a reload that hangs', async ({ app, checkState }) => {
  const { history, detail, common } = app.strings;
  await app.open('?sessionCount=3&corruptCount=1');
  await app.tap('history-link');
  await app.getByTestId('history-row').nth(2).tap();
  await checkState('detail-not-found', app.getByText(detail.notFoundTitle));
  await app.press(detail.goBack);
  await checkState('history-unreadable', app.getByText(history.unreadableTitle(1)));
  await app.setFaults({ fail: 'read' });
  await app.press(common.retry);
  await checkState('history-error', app.getByText(history.errorTitle));
  await app.setFaults({ fail: null, hang: 'read' });
  await app.press(common.retry);
  await checkState('history-loading', app.page.getByRole('progressbar'));
});

test('Session detail', async ({ app, checkState }) => {
  const { detail, history, common } = app.strings;
  await app.open('?sessionCount=40');
  await app.tap('history-link');
  await app.getByTestId('history-row').nth(1).tap();
  await checkState('detail-summary', app.page.getByRole('img'));
  await app.getByTestId('note-input').fill('Slept 5 h.\nNoisy room.');
  await app.getByTestId('save-note-button').scrollIntoViewIfNeeded();
  await checkState('detail-note-editing', app.getByText(detail.perMinuteTitle));
  await app.press(detail.tabs.trials, 'tab');
  await checkState('detail-trials', app.getByTestId('trial-row'));
  await app.press(detail.tabs.setup, 'tab');
  await checkState('detail-setup', app.getByText(detail.timingTitle));
  await app.getByText(detail.editParticipant).tap();
  await app.tap('session-participant-input');
  await checkState('detail-participant-editing', app.getByText(detail.editParticipantMessage));
  await app.press(common.cancel);
  await app.press(detail.delete);
  await checkState('detail-delete-confirmation', app.getByText(history.deleteTitle(1)));
});

test('a session of 6,000 false starts with a long label', async ({ app, checkState }) => {
  await app.open('?sessionCount=5&falseStartSessionCount=1&labelLength=32');
  await app.tap('history-link');
  await checkState('history-long-labels', app.getByTestId('history-row'));
  await app.tap('history-row');
  await checkState('detail-false-starts', app.page.getByRole('img'));
});
