import {readFileSync} from 'node:fs';
import path from 'node:path';

import {colors} from '../../src/theme/colors';
import {PROJECT_ROOT} from '../projectRoot';

interface ImageDefinition {
  /** Relative to the project root. */
  outputPath: string;
  widthPx: number;
  heightPx: number;
  html: string;
}

const IOS_ASSETS = 'ios/Sotto/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// The icon's layers use Android's adaptive canvas of 108 dp, of which a launcher shows the central 72.
const VISIBLE_AREA_SCALE = 108 / 72;

function readBase64(filePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, filePath), 'base64');
}

function createLayer(sourceName: string, scale = 1): string {
  const source = readBase64(`tools/icons/sources/${sourceName}.svg`);
  return `<img src="data:image/svg+xml;base64,${source}"
    style="position: absolute; inset: 0; width: 100%; height: 100%; object-fit: cover; scale: ${scale}">`;
}

function clipCorners(html: string, borderRadius: string): string {
  return `<div style="position: absolute; inset: 0; overflow: hidden; border-radius: ${borderRadius}">${html}</div>`;
}

function createAppIcon(borderRadius: string): string {
  const layers = ['landscape', 'ring'].map(name =>
    createLayer(name, VISIBLE_AREA_SCALE),
  );
  return clipCorners(layers.join(''), borderRadius);
}

function createWidgetPickerPreview(): string {
  const font = readBase64('src/assets/fonts/Figtree-Regular.ttf');
  const text = `<style>@font-face {font-family: Figtree; src: url(data:font/ttf;base64,${font})}</style>
    <div style="position: absolute; inset: 32px; font: 46px Figtree; text-align: center; color: ${colors.text}">
      <div style="margin-bottom: 66px; font-size: 24px; letter-spacing: 2px; color: ${colors.accent}">SOTTO</div>
      I trust my own pace.
    </div>`;
  return clipCorners(createLayer('widgetBackground') + text, '52px');
}

function defineSquare(
  outputPath: string,
  sizePx: number,
  html: string,
): ImageDefinition {
  return {outputPath, widthPx: sizePx, heightPx: sizePx, html};
}

function listAndroidIcons(density: string, scale: number): ImageDefinition[] {
  const mipmaps = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawables = `${ANDROID_RESOURCES}/drawable-${density}`;
  return [
    defineSquare(
      `${mipmaps}/ic_launcher.png`,
      48 * scale,
      createAppIcon('22%'),
    ),
    defineSquare(
      `${mipmaps}/ic_launcher_round.png`,
      48 * scale,
      createAppIcon('50%'),
    ),
    defineSquare(
      `${mipmaps}/ic_launcher_background.png`,
      108 * scale,
      createLayer('landscape'),
    ),
    defineSquare(
      `${mipmaps}/ic_launcher_foreground.png`,
      108 * scale,
      createLayer('ring'),
    ),
    defineSquare(
      `${drawables}/ic_notification.png`,
      24 * scale,
      createLayer('waveform'),
    ),
    defineSquare(
      `${drawables}/launch_logo.png`,
      288 * scale,
      createLayer('ring'),
    ),
  ];
}

export function listImages(): ImageDefinition[] {
  return [
    // Xcode derives every other icon size from this one.
    defineSquare(
      `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
      1024,
      createAppIcon('0'),
    ),
    ...[2, 3].map(scale =>
      defineSquare(
        `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
        288 * scale,
        createLayer('ring'),
      ),
    ),
    ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
      listAndroidIcons(density, scale),
    ),
    defineSquare('android/playStoreIcon.png', 512, createAppIcon('0')),
    // WidgetKit refuses to draw an image that is much larger than the widget.
    defineSquare(
      'src/assets/widgetBackground.jpg',
      640,
      createLayer('widgetBackground'),
    ),
    {
      outputPath: `${ANDROID_RESOURCES}/drawable-nodpi/widget_preview.png`,
      widthPx: 676,
      heightPx: 316,
      html: createWidgetPickerPreview(),
    },
  ];
}
