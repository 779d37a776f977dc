import type {Modality} from '@sotto/domain/scripts';

/** Every value is a six-digit hex colour, because the artwork mixes them. */
export interface ArtworkPalette {
  skyTop: string;
  skyMiddle: string;
  horizon: string;
  ground: string;
  disc: string;
  aurora: string;
  /** Tints the scrim under text. */
  shade: string;
}

export const artworkPalettes: Record<Modality, ArtworkPalette> = {
  subliminal: {
    skyTop: '#171C45',
    skyMiddle: '#4B3F8F',
    horizon: '#C9A3E6',
    ground: '#141A3C',
    disc: '#FFF4FF',
    aurora: '#8FE8DC',
    shade: '#211862',
  },
  meditation: {
    skyTop: '#12304F',
    skyMiddle: '#1F7A8C',
    horizon: '#BDEBD8',
    ground: '#0B2B40',
    disc: '#FFFBE8',
    aurora: '#A6F7C5',
    shade: '#00304A',
  },
  hypnosis: {
    skyTop: '#0B1130',
    skyMiddle: '#203A7A',
    horizon: '#7FA8E8',
    ground: '#0A1330',
    disc: '#EEF4FF',
    aurora: '#6FF0C8',
    shade: '#0C1A52',
  },
  eft: {
    skyTop: '#2B2552',
    skyMiddle: '#B4617A',
    horizon: '#FFD0A1',
    ground: '#251F45',
    disc: '#FFF3DC',
    aurora: '#FFC2B0',
    shade: '#431347',
  },
};

export const artworkScrimColor = '#090E26';
