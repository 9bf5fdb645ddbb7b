// Draws the app's icons and splash pictures from assets/mark.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import playwright from '../playwright.config';

const TAPE = '#FFC91F';
const SIDE = 1024;

const PICTURES = [
  { file: 'icon.png', ground: TAPE, corners: 0, markShare: 0.64 },
  // Android crops this one to the circle in its middle 61%.
  { file: 'adaptive-icon.png', ground: 'none', corners: 0, markShare: 0.45 },
  { file: 'splash-icon.png', ground: TAPE, corners: 0.5, markShare: 0.58 },
];

async function drawAll(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(playwright.use?.launchOptions);
  const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });
  for (const { file, ground, corners, markShare } of PICTURES) {
    const tile = `position:fixed;inset:0;display:grid;place-items:center;background:${ground};border-radius:${corners * SIDE}px`;
    await page.setContent(
      `<div style="${tile}"><div style="display:grid;width:${markShare * SIDE}px">${mark}</div></div>`,
    );
    await page.screenshot({ path: `assets/${file}`, omitBackground: true });
  }
  await browser.close();
}

drawAll();
