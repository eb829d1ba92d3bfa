import { expect, test } from '@playwright/test';

import {
  findHorizontalOverflow,
  findSmallControls,
} from './support/layoutProblems';

const WIDE_TEXT = '<div dir="auto" style="width: 500px">Dune</div>';

test('finds a control under 44 points', async ({ page }) => {
  await page.setContent(`
    <button style="width: 44px; height: 44px">Yes</button>
    <button style="width: 44px; height: 43px">No</button>`);

  expect(await findSmallControls(page)).toEqual(['No: 44x43']);
});

test('finds text that the window clips', async ({ page }) => {
  await page.setContent(`<div style="overflow: hidden">${WIDE_TEXT}</div>`);

  expect(await findHorizontalOverflow(page)).toEqual(['DIV: Dune']);
});

test('accepts wide content in a horizontal list', async ({ page }) => {
  await page.setContent(`<div style="overflow-x: auto">${WIDE_TEXT}</div>`);

  expect(await findHorizontalOverflow(page)).toEqual([]);
});
