import { expect, type Locator, type Page, type Route } from '@playwright/test';

import { getOrigins } from './origins';
import { getSampleUrl, type Sample } from './samples';

/** What dev/ reads from, and adds to, the window of the browser preview. */
declare global {
  interface Window {
    previewApiUrl?: string;
    previewBilling?: object;
    injectShare?: (share: { text: string; title?: string }) => Promise<void>;
  }
}

type TabName = 'Library' | 'Ask' | 'Folders' | 'Settings';

/** The app on one phone, operated by role and label. */
export class App {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string): Locator {
    return this.page.getByRole('heading', { name }).first();
  }

  getDialog(name: string): Locator {
    return this.page.getByRole('dialog', { name });
  }

  /** Excludes the text of the screens and tabs that are mounted beneath the current one. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .first();
  }

  getToast(title: string): Locator {
    return this.page.getByRole('status').filter({ hasText: title });
  }

  /** An item's or a folder's card, whose label is `title` and then its details after a comma. */
  getCard(title: string): Locator {
    return this.page
      .getByRole('button', { name: title })
      .and(this.page.getByRole('button', { name: /^(?!Remove ).*, / }));
  }

  /** Starts the app with the storage of its last run. `path` is that of a deep link. */
  async launch(path = '/'): Promise<void> {
    await this.page.goto(getOrigins().preview + path);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  async quit(): Promise<void> {
    await this.page.goto('about:blank');
  }

  async submitTestLogin(userName: string): Promise<void> {
    await this.getButton('Continue with Google').click();
    await this.page.getByRole('textbox', { name: 'Test user name' }).fill(userName);
    await this.getButton('Sign in as test user').click();
  }

  async launchAs(userName: string): Promise<void> {
    await this.launch();
    await this.submitTestLogin(userName);
    await expect(this.getHeading('Library')).toBeVisible();
  }

  async openTab(name: TabName): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Scrolls the virtualized list until it has rendered the card. */
  async scrollToCard(title: string): Promise<Locator> {
    const card = this.getCard(title);
    await expect(async () => {
      if ((await card.count()) === 0) await this.scrollDown();
      await expect(card).toBeAttached({ timeout: 1_000 });
    }).toPass({ timeout: 30_000 });
    return card;
  }

  async scrollDown(distance = 300): Promise<void> {
    await this.page.mouse.move(160, 300);
    await this.page.mouse.wheel(0, distance);
  }

  async openItem({ title }: Pick<Sample, 'title'>): Promise<void> {
    await (await this.scrollToCard(title)).click();
    await expect(this.getButton('Back')).toBeVisible();
  }

  async openFolder(name: string): Promise<void> {
    await this.openTab('Folders');
    await this.getCard(name).click();
  }

  /** Delivers `text` as the system share sheet does. */
  async receiveShare(text: string, title?: string): Promise<void> {
    await this.page.waitForFunction(() => window.injectShare !== undefined);
    await this.page.evaluate((share) => window.injectShare?.(share), { text, title });
  }

  async shareAndSave(sample: Sample): Promise<void> {
    await this.receiveShare(getSampleUrl(sample));
    await this.getButton('Save').click();
  }

  async search(query: string): Promise<void> {
    await this.page.getByRole('searchbox', { name: 'Search your saves' }).fill(query);
  }

  async ask(question: string): Promise<void> {
    await this.page.getByRole('textbox', { name: 'Your question' }).fill(question);
    await this.getButton('Ask').click();
  }

  async confirmDialog(verb: string): Promise<void> {
    await this.page.getByRole('dialog').getByRole('button', { name: verb, exact: true }).click();
  }

  /** Cuts the network. The app's own files stay readable, as they are on a phone. */
  async goOffline(): Promise<void> {
    await this.page.route('**', routeOffline);
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.unroute('**', routeOffline);
    await this.page.context().setOffline(false);
  }
}

async function routeOffline(route: Route): Promise<void> {
  if (new URL(route.request().url()).origin === getOrigins().preview) {
    await route.fulfill({ response: await route.fetch() });
  } else {
    await route.abort('internetdisconnected');
  }
}
