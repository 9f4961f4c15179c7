import fs from 'node:fs/promises';

import { expect } from '@playwright/test';

import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';

const START_TIME = '2027-01-11T08:24:00+01:00';
/** Shorter than any RT that a test plays, so that no onset is noticed too late. */
const POLL_STEP_MS = 180;
/** Playwright's clock draws a frame every 16 ms, and the onset is the end of a frame. */
const FRAME_INTERVAL_MS = 16;

/** Runs in the page. Keeps the start time of the frame that drew the visible stimulus. */
function observeStimulus() {
  new MutationObserver((mutations) => {
    const stimulus = mutations.find(({ target }) => target.dataset?.testid === 'stimulus')?.target;
    if (!stimulus) return;
    window.onsetFrameMs =
      stimulus.style.opacity === '1' ? (window.onsetFrameMs ?? performance.now()) : null;
  }).observe(document, { subtree: true, attributeFilter: ['style'] });
}

/** Drives the preview build as a user would. The clock is paused only while a test runs. */
export class AppDriver {
  constructor(page, locale = 'en-US') {
    this.page = page;
    this.strings = locale.startsWith('es') ? es : en;
    this.isClockPaused = false;
  }

  async open(query = '') {
    await this.page.clock.install({ time: START_TIME });
    await this.page.addInitScript(observeStimulus);
    await this.page.goto(`/${query}`);
  }

  getByTestId(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getByText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Looks in the open sheet when there is one. */
  async press(name, role = 'button') {
    const dialog = this.page.locator('[aria-modal=true]');
    const scope = (await dialog.count()) > 0 ? dialog : this.page;
    await scope.getByRole(role, { name, exact: true }).tap();
  }

  tap(testId) {
    return this.getByTestId(testId).first().tap();
  }

  goBack() {
    return this.press(this.strings.common.back);
  }

  async pickFilter(label, optionTitle) {
    await this.press(new RegExp(`^${label}: `));
    await this.page.getByRole('combobox').selectOption({ label: optionTitle });
    await this.press(this.strings.common.done);
  }

  setFaults(faults) {
    return this.page.evaluate((changes) => Object.assign(window.preview.faults, changes), faults);
  }

  async pauseClock() {
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 2000);
    this.isClockPaused = true;
  }

  async resumeClock() {
    await this.page.clock.resume();
    this.isClockPaused = false;
  }

  advance(durationMs) {
    return this.page.clock.runFor(durationMs);
  }

  async startCountdown({ protocolId = 'pvtb', buttonId = 'start-button' } = {}) {
    await this.tap(`protocol-card-${protocolId}`);
    await this.pauseClock();
    await this.tap(buttonId);
    await expect(this.getByTestId('response-surface')).toBeVisible();
  }

  /** Returns just after the countdown, in the first ISI. */
  async startTest(options) {
    await this.startCountdown(options);
    await this.advance(3200);
  }

  /** Resolves with the time since the onset, or with null when the test ends first. */
  async waitForStimulus() {
    for (;;) {
      const { isRunning, elapsedMs } = await this.page.evaluate(() => ({
        isRunning: document.querySelector('[data-testid=stimulus]') !== null,
        elapsedMs: window.onsetFrameMs ? performance.now() - window.onsetFrameMs : null,
      }));
      if (!isRunning) return null;
      if (elapsedMs !== null) return elapsedMs - FRAME_INTERVAL_MS;
      await this.advance(POLL_STEP_MS);
    }
  }

  async touchSurface() {
    await this.page.touchscreen.tap(100, 400);
    await this.advance(3 * FRAME_INTERVAL_MS);
  }

  /** Responds to the next stimulus after `rtMs`. Resolves with false when the test ends first. */
  async respond(rtMs) {
    const elapsedMs = await this.waitForStimulus();
    if (elapsedMs === null) return false;
    await this.advance(rtMs - elapsedMs);
    await this.touchSurface();
    return true;
  }

  /** Responds with `getRtMs(trialIndex)` until the test ends. */
  async finishTest(getRtMs = () => 250) {
    for (let index = 0; await this.respond(getRtMs(index)); index += 1);
    await this.resumeClock();
  }

  async holdStop(durationMs) {
    await this.getByTestId('stop-button').hover();
    await this.page.mouse.down();
    await this.advance(durationMs);
  }

  async stopTest() {
    await this.holdStop(1100);
    await this.page.mouse.up();
    await this.resumeClock();
  }

  async stopAndSave() {
    await this.stopTest();
    await this.press(this.strings.test.saveAborted);
  }

  async sendToBackground() {
    await this.page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
      delete document.visibilityState;
    });
    await this.resumeClock();
  }

  /** Resolves with every stored key and its raw value. */
  readStorage() {
    return this.page.evaluate(async () => {
      const { storage } = window.preview;
      return Object.fromEntries(await storage.multiGet(await storage.getAllKeys()));
    });
  }

  /** Resolves with the stored records, oldest first. */
  async readRecords() {
    return Object.entries(await this.readStorage())
      .filter(([key]) => key.includes(':session:'))
      .map(([, json]) => JSON.parse(json))
      .sort((first, second) => first.session.startedAt.localeCompare(second.session.startedAt));
  }

  /** Taps `testId`, and resolves with the name and the text of the file that it shares. */
  async shareFile(testId) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(testId)]);
    return {
      name: download.suggestedFilename(),
      text: await fs.readFile(await download.path(), 'utf8'),
    };
  }
}
