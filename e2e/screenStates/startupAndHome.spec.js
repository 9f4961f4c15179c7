import { test } from '../support/screenStates';

test('storage unreadable at startup, then Retry', async ({ app, checkState }) => {
  await app.open('?fail=read');
  await checkState('startup-storage-error', app.getByText(app.strings.startup.failedTitle));
  await app.setFaults({ fail: null });
  await app.press(app.strings.common.retry);
  await checkState('home-empty', app.getByText(app.strings.home.emptyTitle));
});

test('render error, then back to Home', async ({ app, checkState }) => {
  await app.open('?sessionCount=40&fail=render');
  await app.tap('settings-link');
  await app.getByText(app.strings.about.title).tap();
  await checkState('startup-render-error', app.getByText(app.strings.startup.crashTitle));
  await app.press(app.strings.startup.backToHome);
  await checkState('home-last-session', app.getByTestId('last-session-card').getByRole('img'));
});

test('recovered session without RTs', async ({ app, page, checkState }) => {
  await app.open();
  await app.startTest();
  await app.touchSurface();
  await app.advance(1100);
  await app.setFaults({ hang: 'write' });
  await app.resumeClock();
  await page.reload();
  await checkState('home-recovered-aborted', app.getByText(app.strings.startup.recoveredTitle(1)));
});

test('participant field', async ({ app, checkState }) => {
  const { participant } = app.strings;
  await app.open('?sessionCount=40');
  await app.tap('participant-input');
  await checkState('home-suggestions', app.page.getByLabel(participant.useLabel('P012')));
  await app.getByTestId('participant-input').fill('p007');
  await checkState('home-case-variant', app.getByText(participant.caseVariant('P007')));
  await app.getByTestId('participant-input').fill('=1+1');
  await checkState('home-invalid-label', app.getByText(participant.errors.formulaPrefix()));
});

test('Pre-test with default parameters', async ({ app, checkState }) => {
  await app.open();
  await app.getByTestId('participant-input').fill('P007');
  await app.tap('protocol-card-pvtb');
  await checkState('pretest-default', app.getByText(app.strings.common.disclaimer));
});

test('Custom protocol with feedback off', async ({ app, checkState }) => {
  await app.open();
  await app.tap('settings-link');
  await app.getByTestId('isiMaxMs-input').fill('6500');
  await app.press(app.strings.parameters.feedback, 'switch');
  await app.tap('save-protocol-button');
  await app.goBack();
  await checkState('home-custom', app.getByText(app.strings.protocols.custom));
  await app.tap('protocol-card-pvtb');
  await checkState('pretest-custom-feedback-off', app.getByTestId('start-button'));
});

test('Pre-test at the storage limit', async ({ app, checkState }) => {
  await app.open('?sessionCount=10000');
  await app.tap('protocol-card-pvt10');
  await checkState('pretest-storage-limit', app.getByText(app.strings.preTest.fullTitle));
});
