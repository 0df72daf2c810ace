import type {Language} from '@gate-finder/common/api';
import type {ParseKeys, TFunction} from 'i18next';
import type {Locator} from 'playwright-core';
import {createI18n} from '../../src/i18n/createI18n';
import {openPhone, type Phone, type PhoneOptions} from '../support/openPhone';

const TAB_NAMES = ['Home', 'FoundFeed', 'Calendar', 'Settings'] as const;

/** A locale key, whose placeholders match any text, or a pattern. */
export type Label = ParseKeys | RegExp;

export interface TourOptions extends PhoneOptions {
  language: Language;
  /** Called at each stop, once the screen is stable. */
  onStop?(name: string, phone: Phone): Promise<unknown>;
}

export interface Tour {
  phone: Phone;
  language: Language;
  fontScale: number;
  t: TFunction;
  violations: string[];
  /** Presses the first control with each label, in order. */
  pressControls(...labels: Label[]): Promise<void>;
  pressTab(name: (typeof TAB_NAMES)[number]): Promise<void>;
  fillField(label: Label, text: string): Promise<void>;
  waitForText(label: Label): Promise<void>;
  /** Waits for `expectedText`, then audits the screen and the console. */
  recordStop(name: string, expectedText: Label): Promise<void>;
}

/** Opens a new installation on the language screen. */
export async function openTour({
  language,
  onStop,
  ...phoneOptions
}: TourOptions): Promise<Tour> {
  const phone = await openPhone({...phoneOptions, language: null});
  const {page} = phone;
  const i18n = createI18n(language);
  const violations: string[] = [];
  await page.emulateMedia({reducedMotion: 'reduce'});

  function createPattern(label: Label): RegExp {
    if (label instanceof RegExp) {
      return label;
    }
    const template: string = i18n.getResource(language, 'translation', label);
    const literals = template
      .split(/\{\{\w+\}\}/)
      .map(literal => literal.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'));
    return new RegExp(`^${literals.join('.+')}$`);
  }

  function waitForText(label: Label): Promise<void> {
    return page
      .getByText(createPattern(label))
      .filter({visible: true})
      .first()
      .waitFor();
  }

  function getControl(label: Label): Locator {
    const name = createPattern(label);
    return page
      .getByRole('button', {name})
      .or(page.getByRole('radio', {name}))
      .first();
  }

  return {
    phone,
    language,
    fontScale: phoneOptions.fontScale ?? 1,
    t: i18n.t,
    violations,
    waitForText,
    async pressControls(...labels) {
      for (const label of labels) {
        await getControl(label).click();
      }
    },
    pressTab: name =>
      page.getByRole('tab').nth(TAB_NAMES.indexOf(name)).click(),
    async fillField(label, text) {
      await phone.waitForStableScreen();
      await page.getByRole('textbox', {name: createPattern(label)}).fill(text);
    },
    async recordStop(name, expectedText) {
      await waitForText(expectedText);
      // A phone has no hover state.
      await page.mouse.move(0, 0);
      const messages = await phone.auditScreen();
      messages.push(...phone.consoleErrors.splice(0));
      violations.push(...messages.map(message => `${name}: ${message}`));
      await onStop?.(name, phone);
    },
  };
}
