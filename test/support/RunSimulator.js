import { DEFAULT_CONFIGS } from '../../src/domain/protocols';
import { selectDisplay } from '../../src/domain/trialLoop/display';
import { createRun, reduceRun } from '../../src/domain/trialLoop/reducer';

/** Feeds the reducer the events of a device, from just after the countdown. */
export class RunSimulator {
  constructor({
    config = DEFAULT_CONFIGS.pvtb,
    frameRateHz = 60,
    isFrameStampedAtEnd = false,
    random = () => 0.5,
  } = {}) {
    this.run = createRun({ config, isFrameStampedAtEnd });
    this.random = random;
    this.frameIntervalMs = 1000 / frameRateHz;
    this.nowMs = 0;
    this.nextFrameMs = 0;
    while (this.run.phase === 'countdown') this.drawFrame();
    this.sessionStartMs = this.nextFrameMs;
  }

  get trials() {
    return this.run.finishedTrials;
  }

  get display() {
    return selectDisplay(this.run);
  }

  dispatchEvent(event) {
    this.run = reduceRun(this.run, { nowMs: this.nowMs, ...event }, this.random);
  }

  /** With `lagMs` the callback runs that late, and the frames in between are dropped. */
  drawFrame(lagMs = 0) {
    const startMs = this.nextFrameMs;
    this.nowMs = startMs + lagMs;
    this.dropFrames(1 + Math.floor(lagMs / this.frameIntervalMs));
    const timestampMs = this.run.isFrameStampedAtEnd ? startMs + this.frameIntervalMs : startMs;
    this.dispatchEvent({ type: 'frame', timestampMs });
  }

  dropFrames(frameCount) {
    this.nextFrameMs += frameCount * this.frameIntervalMs;
  }

  advanceTo(timeMs) {
    while (this.nextFrameMs <= timeMs) this.drawFrame();
    this.nowMs = timeMs;
  }

  advanceBy(durationMs) {
    this.advanceTo(this.nowMs + durationMs);
  }

  /** Returns the end time of the frame that draws the next stimulus. */
  advanceToOnset() {
    while (this.display.layer !== 'stimulus') {
      if (this.run.phase === 'ended')
        throw new Error(`No stimulus after trial ${this.trials.length}`);
      this.drawFrame();
    }
    return this.nextFrameMs;
  }

  sendHandlerEvent() {
    this.dispatchEvent({ type: 'touchStart' });
  }

  sendOsEvent(timestampMs) {
    this.dispatchEvent({ type: 'osTouch', timestampMs });
  }

  /** A touch at `touchMs` whose two events arrive `deliveryMs` later. */
  touchAt(touchMs, deliveryMs = 8) {
    this.advanceTo(touchMs + deliveryMs);
    this.sendHandlerEvent();
    this.sendOsEvent(touchMs);
  }

  respondAfter(rtMs, deliveryMs) {
    this.touchAt(this.advanceToOnset() + rtMs, deliveryMs);
  }
}
