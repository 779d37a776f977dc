import type {Page} from '@playwright/test';

const MIN_CONTRAST = 4.5;
/** The worst pixels are ignored: a star behind a letter, or the edge of a toast that covers it. */
const OUTLIERS = {fraction: 0.05, minCount: 16};
const HIDDEN_TEXT_STYLE = '* {-webkit-text-fill-color: transparent}';

/** Runs in the page. Returns the colour and the unclipped bounds of each text that is neither hidden nor disabled. */
function readTexts() {
  const root =
    [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ??
    document.body;
  const selector =
    ':not([aria-hidden="true"] *, [aria-disabled="true"] *, #dev-drawer *)';

  return [...root.querySelectorAll(selector)]
    .filter(element => element.firstChild?.nodeType === Node.TEXT_NODE)
    .map(element => {
      const channels = getComputedStyle(element)
        .color.match(/[\d.]+/g)
        .map(Number);
      let alpha = channels[3] ?? 1;
      let [left, top, right, bottom] = [0, 0, innerWidth, innerHeight];
      for (
        let ancestor = element;
        ancestor;
        ancestor = ancestor.parentElement
      ) {
        const {opacity, overflow} = getComputedStyle(ancestor);
        alpha *= Number(opacity);
        if (ancestor === element || overflow !== 'visible') {
          const bounds = ancestor.getBoundingClientRect();
          left = Math.max(left, bounds.left);
          top = Math.max(top, bounds.top);
          right = Math.min(right, bounds.right);
          bottom = Math.min(bottom, bounds.bottom);
        }
      }
      const area = [left, top, right - left, bottom - top];
      return {
        text: element.textContent,
        color: channels.slice(0, 3),
        alpha,
        area,
      };
    })
    .filter(({area: [, , width, height]}) => width >= 1 && height >= 1);
}

/** Runs in the page. Returns the WCAG 2 contrast of each text with the pixels behind its letters. */
async function measureContrasts({texts, images, outliers}) {
  async function decodeImage(base64: string) {
    const response = await fetch(`data:image/png;base64,${base64}`);
    const bitmap = await createImageBitmap(await response.blob());
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext(
      '2d',
      {willReadFrequently: true},
    );
    context.drawImage(bitmap, 0, 0);
    return context;
  }

  function getLuminance(color: number[]) {
    const [red, green, blue] = color
      .map(channel => channel / 255)
      .map(value =>
        value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
      );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  const [textImage, backgroundImage] = await Promise.all(
    images.map(decodeImage),
  );
  return texts.map(({text, color, alpha, area}) => {
    const textPixels = textImage.getImageData(...area).data;
    const backgroundPixels = backgroundImage.getImageData(...area).data;
    const contrasts = [];
    // The layout is RGBA. A letter moves a pixel's red channel toward the text's colour.
    for (let offset = 0; offset < textPixels.length; offset += 4) {
      const backgroundRed = backgroundPixels[offset];
      if (
        (textPixels[offset] - backgroundRed) * (color[0] - backgroundRed) >
        0
      ) {
        const background = [...backgroundPixels.subarray(offset, offset + 3)];
        const foreground = background.map(
          (channel, index) => channel + (color[index] - channel) * alpha,
        );
        const ratio =
          (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
        contrasts.push(Math.max(ratio, 1 / ratio));
      }
    }
    contrasts.sort((first, second) => first - second);
    const outlierCount = Math.max(
      outliers.minCount,
      Math.floor(contrasts.length * outliers.fraction),
    );
    return {
      text,
      contrast: contrasts[outlierCount] ?? Infinity,
    };
  });
}

/** Describes each text whose contrast with what is drawn behind it is too low. `screenshot` shows the page as it is now. */
export async function findContrastViolations(page: Page, screenshot: Buffer) {
  const background = await page.screenshot({style: HIDDEN_TEXT_STYLE});
  const results = await page.evaluate(measureContrasts, {
    texts: await page.evaluate(readTexts),
    images: [screenshot, background].map(image => image.toString('base64')),
    outliers: OUTLIERS,
  });
  return results
    .filter(({contrast}) => contrast < MIN_CONTRAST)
    .map(({text, contrast}) => `"${text}" has contrast=${contrast.toFixed(2)}`);
}
