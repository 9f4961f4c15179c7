import { expect, test } from './support/fixtures';

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

test('a mouse press responds, with the OS timestamp', async ({ app, page }) => {
  await app.open();
  await app.startTest();
  await app.advance(250 - (await app.waitForStimulus()));
  await page.mouse.click(195, 422);
  await app.stopAndSave();
  expect((await app.readRecords())[0].trials).toMatchObject([{ rtMs: 250, timestampSource: 'os' }]);
});

test('a short touch on Stop logs no trial and leaves the test running', async ({ app }) => {
  await app.open();
  await app.startTest();
  await app.tap('stop-button');
  await app.advance(300);
  await app.respond(250);
  await app.sendToBackground();
  expect((await app.readRecords())[0].trials).toMatchObject([{ rtMs: 250 }]);
});

test('a tap just after the test ends presses nothing on Results', async ({ app, page }) => {
  await app.open();
  await app.startTest();
  while (await app.respond(250));
  await page.touchscreen.tap(...(await getCenter(app.getByTestId('done-button'))));
  await app.resumeClock();
  await expect(app.getByTestId('touch-guard')).toHaveCount(0);
  await expect(app.getByTestId('done-button')).toBeVisible();
});

test('a double tap on a link pushes its screen once', async ({ app }) => {
  await app.open();
  await app.getByTestId('history-link').evaluate((link) => {
    link.click();
    link.click();
  });
  await app.goBack();
  await expect(app.getByTestId('history-link')).toBeVisible();
});

test('the trial loop keeps its timing under Reduce Motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open();
  await app.startTest();
  await app.respond(250);
  await app.advance(800);
  await expect(page.getByTestId('feedback')).toHaveCSS('opacity', '1');
});

test('a system theme change waits until the session ends', async ({ app, page }) => {
  await app.open();
  await app.startTest();
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.respond(250);
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(244, 245, 248)');
  await app.sendToBackground();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(14, 17, 23)');
});

test('History keeps its scroll position and few rows after a visit to a session', async ({
  app,
  page,
}) => {
  await app.open('?sessionCount=2000');
  await app.tap('history-link');
  await app.getByTestId('history-row').first().hover();
  await page.mouse.wheel(0, 5000);
  await page.waitForTimeout(500);
  const readLabelAtCenter = () =>
    page.evaluate(
      () => document.elementFromPoint(195, 422).closest('[data-testid=history-row]')?.ariaLabel,
    );
  const expectedLabel = await readLabelAtCenter();
  await page.touchscreen.tap(195, 422);
  await app.getByTestId('note-input').fill('Reviewed');
  await app.goBack();
  await expect.poll(readLabelAtCenter).toBe(expectedLabel);
  expect(await page.getByTestId('history-row').count()).toBeLessThan(100);
});
