import type { Role } from '@lotmark/domain';
import { expect, type Page } from '@playwright/test';

import { TEST_LOGINS } from '../../../dev/test-logins';

/** A string matches the whole label or text. */
type TextMatcher = string | RegExp;

/** The controls and the navigation that every screen shares. */
export class AppPage {
  constructor(readonly page: Page) {}

  getButton(name: TextMatcher) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** The screens beneath the current one stay mounted, so hidden text is excluded. */
  getText(text: TextMatcher) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  async expectText(text: TextMatcher) {
    await expect(this.getText(text)).toBeVisible();
  }

  async scrollToHeading(name: string) {
    await this.page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
      heading.style.scrollMarginTop = '28px';
      heading.scrollIntoView();
    });
  }

  async tapButton(name: TextMatcher) {
    await this.getButton(name).tap();
  }

  /** Taps a card, row or banner by one of its texts. */
  async tapRow(text: TextMatcher) {
    const rows = this.page.getByRole('button').filter({ has: this.page.getByText(text, { exact: true }) });
    await rows.first().tap();
  }

  async selectRadio(name: TextMatcher) {
    await this.page.getByRole('radio', { name, exact: true }).tap();
  }

  async openTab(label: string) {
    await this.page.getByRole('tab', { name: label }).tap();
  }

  async openPicker(label: string) {
    await this.tapButton(new RegExp(`^${label}: `));
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) await this.getField(label).fill(value);
  }

  async chooseAccount(name: string) {
    await this.tapButton('Continue with Google');
    await this.tapButton(name);
  }

  async signIn(role: Role) {
    await this.chooseAccount(TEST_LOGINS[role].name);
    await expect(this.getButton('Your profile')).toBeVisible();
  }

  async signOut() {
    await this.openTab('Profile');
    await this.tapButton('Sign out');
  }

  async openJob(title: string) {
    await this.tapRow(title);
    await this.expectText('Timeline');
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
    // Chromium emits these events only if the host has a network interface besides loopback.
    await this.page.evaluate(
      (type) => window.dispatchEvent(new Event(type)),
      isOffline ? 'offline' : 'online',
    );
  }
}
