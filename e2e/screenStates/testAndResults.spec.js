import { test } from '../support/screenStates';

/** Plausible RTs from 236 to 312 ms, with a lapse on every twentieth trial. */
function getRtMs(index) {
  return index % 20 === 11
    ? 372 + 3 * index
    : 236 + Math.round(76 * Math.abs((1000 * Math.sin(index)) % 1));
}

test('Test screen, from the countdown to Stop', async ({ app, page, checkState }) => {
  const getLayer = (name) => page.locator(`[data-testid=${name}][style*="opacity: 1"]`);
  await app.open();
  await app.startCountdown();
  await app.advance(500);
  await checkState('test-countdown', getLayer('countdown'));
  await app.advance(2700);
  await checkState('test-waiting', app.getByTestId('fixation-box'));
  await app.respond(247);
  await checkState('test-feedback', getLayer('feedback'));
  await app.advance(300);
  await app.touchSurface();
  await checkState('test-too-early', getLayer('falseStart'));
  await app.advance(214 - (await app.waitForStimulus()));
  await checkState('test-stimulus', getLayer('stimulus'));
  await app.advance(28600);
  await checkState('test-stimulus-five-digits', getLayer('stimulus'));
  await app.advance(1400);
  await checkState('test-timeout', getLayer('timeout'));
  await app.holdStop(600);
  await checkState('test-stop-held', getLayer('stop-hint'));
  await app.advance(500);
  await page.mouse.up();
  await app.resumeClock();
  await checkState('test-stop-confirmation', app.getByText(app.strings.test.stoppedTitle));
  await app.press(app.strings.test.saveAborted);
  await checkState('results-aborted', app.getByTestId('done-button'));
});

test('practice', async ({ app, checkState }) => {
  await app.open();
  await app.tap('protocol-card-pvtb');
  await app.tap('practice-button');
  await checkState('test-practice', app.getByText(app.strings.test.practiceLabel));
});

test('practice result', async ({ app, checkState }) => {
  await app.open();
  await app.startTest({ buttonId: 'practice-button' });
  await app.finishTest(getRtMs);
  await checkState('test-practice-result', app.getByText(app.strings.test.practiceCompleted));
});

test('completed session, its note and its export', async ({ app, checkState }) => {
  const { strings } = app;
  await app.open('?sessionCount=40');
  await app.getByTestId('participant-input').fill('P007');
  await app.startTest();
  for (let index = 0; index < 30; index += 1) await app.respond(getRtMs(index));
  await app.advance(400);
  await app.touchSurface();
  await app.finishTest((index) => getRtMs(index + 30));
  await checkState('results-completed', app.getByTestId('done-button'));
  await app.getByText(strings.summary.medianUnit).tap();
  await checkState('results-explanation', app.getByText(strings.metrics.medianRt.explanation));
  await app.press(strings.common.close);
  await app.getByTestId('note-input').fill('After the night shift');
  await app.tap('save-note-button');
  await checkState('results-note-saved', app.getByText(strings.note.saved));
  await app.tap('export-csv-button');
  await checkState('results-share-closed', app.getByText(strings.export.shareClosed));
  await app.setFaults({ fail: 'export' });
  await app.tap('export-csv-button');
  await checkState('results-export-failed', app.getByText(strings.export.failed));
});

test('first session, which cannot be saved at first', async ({ app, checkState }) => {
  const { strings } = app;
  await app.open('?fail=write');
  await app.startTest();
  await app.finishTest(getRtMs);
  await checkState('results-save-failed', app.getByText(strings.results.saveFailedTitle));
  await app.press(strings.common.dismiss);
  await checkState('results-leave-unsaved', app.getByText(strings.results.leaveTitle));
  await app.press(strings.results.stay);
  await app.setFaults({ fail: null });
  await app.press(strings.common.retry);
  await checkState('results-first-session', app.getByText(strings.baseline.pending(3)));
});

test('interrupted session without trials', async ({ app, checkState }) => {
  await app.open();
  await app.startTest();
  await app.sendToBackground();
  await checkState(
    'results-interrupted-no-rts',
    app.getByText(app.strings.results.interruptedTitle),
  );
  await app.press(app.strings.results.viewTrials);
  await checkState('detail-no-trials', app.getByText(app.strings.detail.noTrialsMessage));
});
