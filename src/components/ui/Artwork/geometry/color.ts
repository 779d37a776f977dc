import type {ArtworkPalette} from '../../../../theme';

const CHANNEL_OFFSETS = [1, 3, 5];

/** Mixes two #RRGGBB colours; a `ratio` of 0 gives `startColor` and 1 gives `endColor`. */
export function mixColors(
  startColor: string,
  endColor: string,
  ratio: number,
): string {
  const channels = CHANNEL_OFFSETS.map(offset => {
    const start = parseInt(startColor.slice(offset, offset + 2), 16);
    const end = parseInt(endColor.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** Aerial perspective: `proximity` 0 is hazy terrain at the horizon and 1 is the dark foreground. */
export function getTerrainColor(
  palette: ArtworkPalette,
  proximity: number,
): string {
  const hazeColor = mixColors(palette.horizon, palette.skyMiddle, 0.62);
  return mixColors(hazeColor, palette.ground, 0.08 + 0.92 * proximity);
}
