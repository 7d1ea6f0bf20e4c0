import { expect } from '@playwright/test';

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getTextbox = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/** Screens lower in the navigation stack stay mounted but hidden, and can contain the same text. */
export const getVisibleText = (scope, text) => scope.getByText(text).filter({ visible: true });

/** Asserts that at least one element with `text` becomes visible. */
export const waitForText = (scope, text) => expect(getVisibleText(scope, text).first()).toBeVisible();
