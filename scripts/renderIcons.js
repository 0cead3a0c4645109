// Renders the app's icons from frontend/assets/icon.svg. Run it with `npx jiti scripts/renderIcons.js`.
import fs from 'node:fs';
import { chromium } from '@playwright/test';
import playwrightConfig from '../playwright.config';

const ASSET_DIRECTORY = 'frontend/assets';
const scaleBoat = (scale) =>
  `#background { display: none } #boat { transform: scale(${scale}); transform-origin: center }`;
const ICONS = [
  { fileName: 'icon.png', size: 1024, css: '' },
  { fileName: 'icon-background.png', size: 512, css: '#boat { display: none }' },
  { fileName: 'icon-foreground.png', size: 1024, css: scaleBoat(0.72), isTransparent: true },
  {
    fileName: 'notification-icon.png',
    size: 96,
    css: `${scaleBoat(1.35)} #boat { fill: white; stroke: white }`,
    isTransparent: true,
  },
];

async function renderIcons() {
  const svg = fs.readFileSync(`${ASSET_DIRECTORY}/icon.svg`, 'utf8');
  const browser = await chromium.launch(playwrightConfig.use.launchOptions);
  for (const { fileName, size, css, isTransparent } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
    await page.screenshot({ path: `${ASSET_DIRECTORY}/${fileName}`, omitBackground: isTransparent });
  }
  await browser.close();
}

renderIcons();
