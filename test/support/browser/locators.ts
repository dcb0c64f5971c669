import type { Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp.js';

export function buildPrefixPattern(text: string) {
  return new RegExp(`^${escapeRegExp(text)}`);
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** The row of an activity, matrix or student. A queue row's text holds the status and score. */
export function getRow(page: Page, title: string) {
  return page.getByRole('button', { name: buildPrefixPattern(title) });
}
