import { expect } from '@playwright/test';

/** Operates the preview through roles and visible text, and counts its taps. */
export class AppDriver {
  tapCount = 0;

  constructor(page) {
    this.page = page;
    // The topmost sheet or dialog, or else the screen.
    this.layer = page
      .locator('#root, [role=dialog], [role=alertdialog]')
      .last();
  }

  async open(datasetName) {
    await this.page.goto(`/?dataset=${datasetName}`);
    await expect(this.getByRole('heading', 'Go to')).toBeVisible({
      timeout: 90000,
    });
  }

  getByRole(role, name, scope = this.layer) {
    return scope.getByRole(role, { name, exact: true });
  }

  getGroup(name) {
    return this.getByRole('group', name);
  }

  getField(name) {
    return this.getByRole('textbox', name).or(
      this.getByRole('searchbox', name),
    );
  }

  getControl(name, scope) {
    return ['button', 'radio', 'checkbox', 'switch']
      .map(role => this.getByRole(role, name, scope))
      .reduce((locator, alternative) => locator.or(alternative))
      .first();
  }

  getText(text) {
    return this.page
      .locator('#root')
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden=true] *)'))
      .filter({ visible: true });
  }

  /** Taps the controls with these names, in order. */
  async tap(...names) {
    for (const name of names) {
      await this.tapWithin(this.layer, name);
    }
  }

  async tapWithin(scope, name) {
    this.tapCount += 1;
    await this.getControl(name, scope).click();
  }

  async selectTab(name) {
    this.tapCount += 1;
    await this.getByRole('tab', name).click();
  }

  async fillFields(textByName) {
    for (const [name, text] of Object.entries(textByName)) {
      await this.getField(name).fill(text);
    }
  }

  async expectText(text) {
    await expect(this.getText(text).first()).toBeVisible();
  }

  async expectNoText(text) {
    await expect(this.getText(text)).toHaveCount(0);
  }

  async openMenuItem(title) {
    await this.tap('Open menu');
    await this.tapWithin(
      this.getByRole('navigation', 'Menu'),
      new RegExp(`^${title}`),
    );
  }

  /** Drags through `points`, which are [x, y] fractions of the element. */
  async dragAcross(locator, points) {
    await locator.scrollIntoViewIfNeeded();
    const box = await locator.boundingBox();
    const [start, ...rest] = points.map(([x, y]) => [
      box.x + x * box.width,
      box.y + y * box.height,
    ]);
    await this.page.mouse.move(...start);
    await this.page.mouse.down();
    for (const point of rest) {
      await this.page.mouse.move(...point, { steps: 4 });
    }
    await this.page.mouse.up();
  }

  /** Changes the simulator's `part`: 'state', 'sqlite' or 'bluetooth'. */
  async simulate(part, changes) {
    await this.page.evaluate(
      ([name, values]) => {
        Object.assign(window.simulator[name], values);
        window.simulator.events.emit('foreground');
      },
      [part, changes],
    );
  }

  async pressAndroidBack() {
    await this.page.evaluate(() => window.simulator.events.emit('back'));
  }

  /** Presents a barcode to the open scanner. */
  async presentBarcode(value) {
    await this.fillFields({ 'Simulated barcode': value });
    await this.page.keyboard.press('Enter');
  }

  /** Sets the file that the next file picker returns. */
  async provideFile(name, content) {
    await this.page.evaluate(
      file => {
        window.simulator.state.nextFile = file;
      },
      { name, bytes: new Uint8Array(Buffer.from(content)) },
    );
  }

  readOutbox(name) {
    return this.page.evaluate(key => window.simulator.outbox[key], name);
  }

  readPrintedLabels() {
    return this.page.evaluate(() => window.simulator.bluetooth.printedLabels);
  }

  async readFile(path) {
    return Buffer.from(
      await this.page.evaluate(
        filePath => window.simulator.disk.readBytes(filePath),
        path,
      ),
    );
  }

  listFiles(directory) {
    return this.page.evaluate(
      path => window.simulator.disk.listFilePaths(path),
      directory,
    );
  }

  async damageDatabaseAndRestart() {
    await this.page.evaluate(() =>
      window.simulator.disk.putBytes(
        '/databases/plugmark.db',
        new Uint8Array(4096).fill(7),
      ),
    );
    await this.page.reload();
  }
}
