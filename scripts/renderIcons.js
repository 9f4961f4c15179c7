// Renders the icon and splash images in assets/ from assets/mark.svg.
const fs = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { createLaunchOptions } = require('./chromium');

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
const IMAGE_SIZE = 1024;
const TILE = 'background: #181C24';

// Android masks an adaptive icon to its central 66 of 108 units, hence the smaller mark.
const IMAGES = {
  'icon.png': { tileStyle: TILE, markStyle: 'width: 94%' },
  'android-icon-foreground.png': { tileStyle: '', markStyle: 'width: 64%' },
  'android-icon-monochrome.png': { tileStyle: '', markStyle: 'width: 64%; filter: brightness(0)' },
  'splash-icon.png': { tileStyle: `${TILE}; border-radius: 26%`, markStyle: 'width: 100%' },
};

async function renderIcons() {
  const markSvg = fs.readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(createLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [fileName, { tileStyle, markStyle }] of Object.entries(IMAGES)) {
    await page.setContent(`
      <style>
        div { position: fixed; inset: 0; display: grid; place-items: center; ${tileStyle} }
        svg { ${markStyle} }
      </style>
      <div>${markSvg}</div>`);
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

renderIcons();
