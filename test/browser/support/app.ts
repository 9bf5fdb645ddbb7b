import type { Page } from '@playwright/test';

const HEADER_SCREENS = ['Help feed', 'Examples', 'Tools', 'Settings'];

/** The app as a person handles it. Covered screens stay in the page, so everything here looks at what is visible. */
export class App {
  constructor(readonly page: Page) {}

  byId = (testID: string) => this.page.getByTestId(testID).filter({ visible: true });
  key = (label: string) => this.byId(`key-${label}`).last();
  level = (level: number) => this.byId(`stack-${level}`);
  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });

  get entry() {
    return this.byId('entry');
  }

  get tape() {
    return this.byId('tape');
  }

  get unitColumn() {
    return this.byId('unit-column');
  }

  /** The nine rows of the unit column, each as its value and unit run together: `748.12cm`. */
  get unitRows() {
    return this.unitColumn.getByRole('button');
  }

  /** Loads the page afresh, as after a force-quit. */
  async start() {
    await this.page.goto('/');
    await this.key('ENTER').waitFor({ timeout: 60_000 });
  }

  /** Taps keys by their labels: `'5 ft 3 1/4 ENTER'`, or a list where a label holds a space. */
  async press(labels: string | string[]) {
    for (const label of typeof labels === 'string' ? labels.split(' ') : labels) await this.key(label).tap();
  }

  /** Types each line with the system keyboard, and enters it. */
  async type(...lines: string[]) {
    const field = this.entry.getByRole('textbox');
    for (const line of lines) {
      if (await this.byId('entry-text').isVisible()) await this.byId('entry-text').tap();
      await field.fill(line);
      await field.press('Enter');
    }
  }

  async switchTo(mode: 'FT' | 'RPL') {
    await this.page.getByRole('radio', { name: mode }).tap();
  }

  /** Picks a soft menu by the name in the list of menus. */
  async chooseMenu(name: string) {
    await this.byId('menus').tap();
    await this.byId('menu-list').getByText(name, { exact: true }).tap();
  }

  /** Goes from home to a screen by its English name, through Tools where the header has no button for it. */
  async open(screen: string) {
    if (!HEADER_SCREENS.includes(screen)) await this.button('Tools').tap();
    await this.button(screen).tap();
  }

  async back() {
    await this.button(/^(Back|Atrás)$/).tap();
  }
}
