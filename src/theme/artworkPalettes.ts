import type {Modality} from '@sotto/domain/scripts';

/** Every value is a six-digit hex colour, because the artwork mixes them. */
export interface ArtworkPalette {
  skyTop: string;
  skyMiddle: string;
  horizon: string;
  /** Replaces `horizon` where text covers the whole picture. */
  dimHorizon: string;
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
    dimHorizon: '#5C3F92',
    ground: '#141A3C',
    disc: '#FFF4FF',
    aurora: '#8FE8DC',
    shade: '#211862',
  },
  meditation: {
    skyTop: '#12304F',
    skyMiddle: '#1F7A8C',
    horizon: '#BDEBD8',
    dimHorizon: '#125760',
    ground: '#0B2B40',
    disc: '#FFFBE8',
    aurora: '#7DEBB0',
    shade: '#00304A',
  },
  hypnosis: {
    skyTop: '#0B1130',
    skyMiddle: '#203A7A',
    horizon: '#7FA8E8',
    dimHorizon: '#2C4B90',
    ground: '#0A1330',
    disc: '#EEF4FF',
    aurora: '#6FF0C8',
    shade: '#0C1A52',
  },
  eft: {
    skyTop: '#2B2552',
    skyMiddle: '#B4617A',
    horizon: '#FFD0A1',
    dimHorizon: '#823750',
    ground: '#251F45',
    disc: '#FFF3DC',
    aurora: '#FF9FC6',
    shade: '#431347',
  },
};

export const artworkScrimColor = '#090E26';
