import { expect, type Locator, type Page } from '@playwright/test';

/** A Monday. Every test starts at this time unless it passes its own. */
const DEFAULT_START_TIME = '2026-03-23T08:00:00+01:00';

/** Drives one simulated phone: `phone` is the app's frame and `panel` the simulator. */
export class Device {
  readonly phone: Locator;
  readonly panel: Locator;

  constructor(readonly page: Page) {
    this.phone = page.locator('main.phone');
    this.panel = page.getByRole('complementary', { name: 'Simulator' });
  }

  /** Opens a fresh install, at the intro. Pass `startTime: null` to follow real time. */
  async launch({ startTime = DEFAULT_START_TIME } = {}) {
    await this.page.goto('/');
    await this.phone.getByRole('heading').first().waitFor();
    if (startTime === null) return;
    await this.page.evaluate((simulatedMs) => {
      window.daymark.setDeviceState({ clockAnchor: { simulatedMs, realMs: Date.now() } });
      return window.daymark.services.setAppActive(true);
    }, Date.parse(startTime));
  }

  /** Opens the app past the intro, with every permission granted and `places` saved. */
  async launchWithPlaces(places = [], options = {}) {
    await this.launch(options);
    await this.selectOption('Location permission', 'Always');
    const savedPlaces = await this.page.evaluate(async (drafts) => {
      const { addPlace, getDeviceState, services, setDeviceState } = window.daymark;
      setDeviceState({ areNotificationsAllowed: true });
      const results = [];
      for (const draft of drafts) {
        results.push(await addPlace(draft));
        // Distinct creation times keep the places in the order given.
        const { clockAnchor } = getDeviceState();
        if (clockAnchor)
          setDeviceState({
            clockAnchor: { ...clockAnchor, simulatedMs: clockAnchor.simulatedMs + 1 },
          });
      }
      await services.updateSettings({ hasCompletedIntro: true });
      return results;
    }, places);
    await this.phone.getByRole('tablist').waitFor();
    return savedPlaces;
  }

  getButton(name) {
    return this.phone.getByRole('button', { name, exact: true });
  }

  /** Matches text on the focused screen only; inactive tabs stay in the DOM. */
  getText(text) {
    return this.phone
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  openTab(name) {
    return this.phone.getByRole('tab', { name }).click();
  }

  answerPrompt(label) {
    return this.phone
      .getByRole('dialog', { name: 'System prompt' })
      .getByRole('button', { name: label, exact: true })
      .click();
  }

  /** Presses simulator buttons in order: `simulate('Go to Office', '+8 h', 'Leave Office')`. */
  async simulate(...buttonLabels) {
    for (const name of buttonLabels) {
      await this.panel.getByRole('button', { name, exact: true }).click();
      await this.waitUntilIdle();
    }
  }

  async selectOption(label, optionLabel) {
    await this.panel.getByLabel(label, { exact: true }).selectOption({ label: optionLabel });
    await this.waitUntilIdle();
  }

  async setToggle(label, isOn) {
    await this.panel.getByLabel(label, { exact: true }).setChecked(isOn);
    await this.waitUntilIdle();
  }

  private waitUntilIdle() {
    return expect(this.panel).toHaveAttribute('aria-busy', 'false', { timeout: 60_000 });
  }
}
