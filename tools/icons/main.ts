import path from 'node:path';

import {chromium} from '@playwright/test';

import {findChromium} from '../../dev/launcher/findProgram';
import {PROJECT_ROOT} from '../projectRoot';
import {listImages} from './images';

async function main(): Promise<void> {
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    const page = await browser.newPage();
    for (const {outputPath, widthPx, heightPx, html} of listImages()) {
      await page.setViewportSize({width: widthPx, height: heightPx});
      await page.setContent(html);
      await page.screenshot({
        path: path.join(PROJECT_ROOT, outputPath),
        omitBackground: true,
        quality: outputPath.endsWith('.jpg') ? 95 : undefined,
      });
      console.log(outputPath);
    }
  } finally {
    await browser.close();
  }
}

main();
