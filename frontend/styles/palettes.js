import brand from './brand.json';

const WHITE = '#FFFFFF';
const { GREEN, NAVY } = brand;

/** Colours for content on a zone's gradient. */
function buildGradientCard(endColor, accent) {
  return {
    gradient: [NAVY, endColor],
    accent,
    onAccent: NAVY,
    text: WHITE,
    button: WHITE,
    onButton: NAVY,
    track: 'rgba(255, 255, 255, 0.16)',
    waveOpacity: 0.08,
  };
}

function buildFlatCard(accent) {
  return {
    gradient: ['#1D2126', '#1D2126'],
    accent,
    onAccent: '#15181C',
    text: '#A7AEB5',
    button: '#2B3138',
    onButton: '#A7AEB5',
    track: '#2B3138',
    waveOpacity: 0,
  };
}

const GRADIENT_CARDS = {
  GO: buildGradientCard('#0A5142', '#77F3BB'),
  Caution: buildGradientCard('#554226', '#FFCF7D'),
  Stop: buildGradientCard('#46376F', '#CDB8FF'),
  unknown: buildGradientCard('#24455F', '#A9D4F0'),
};

// A tone is a `text` colour that is readable on its `container`, and a `fill` for bars and tiles.
export const PALETTES = {
  light: {
    background: '#F4F8F6',
    surface: WHITE,
    surfaceVariant: '#E9F1ED',
    divider: '#DCE6E1',
    outline: '#77879B',
    text: NAVY,
    textSecondary: '#53637A',
    primary: GREEN,
    onPrimary: WHITE,
    error: '#B3261E',
    scrim: 'rgba(13, 23, 38, 0.5)',
    shadow: 'rgba(13, 23, 38, 0.2)',
    tones: {
      GO: { text: '#0B6B50', container: '#DAF6E8', fill: '#5FD9A5' },
      Caution: { text: '#7F5200', container: '#FFF0D2', fill: '#F6C064' },
      Stop: { text: '#5A449E', container: '#EDE7FD', fill: '#B59FF0' },
      neutral: { text: '#53637A', container: '#E9F1ED', fill: '#DCE6E1' },
    },
    zoneCards: GRADIENT_CARDS,
  },
  dark: {
    background: '#0D1726',
    surface: '#172740',
    surfaceVariant: '#203350',
    divider: '#273B59',
    outline: '#7D90AA',
    text: '#EAF2F0',
    textSecondary: '#A3B3C7',
    primary: '#77F3BB',
    onPrimary: '#0D1726',
    error: '#FFB4AB',
    scrim: 'rgba(0, 0, 0, 0.6)',
    shadow: 'rgba(0, 0, 0, 0.5)',
    tones: {
      GO: { text: '#77F3BB', container: '#143D3A', fill: '#2A8F6E' },
      Caution: { text: '#FFCF7D', container: '#3E3423', fill: '#9A7230' },
      Stop: { text: '#CDB8FF', container: '#302B56', fill: '#6C59B0' },
      neutral: { text: '#A3B3C7', container: '#203350', fill: '#273B59' },
    },
    zoneCards: GRADIENT_CARDS,
  },
  lowContrast: {
    background: '#15181C',
    surface: '#1D2126',
    surfaceVariant: '#252A30',
    divider: '#2B3138',
    outline: '#6B737C',
    text: '#A7AEB5',
    textSecondary: '#8A929B',
    primary: '#8FAEA1',
    onPrimary: '#15181C',
    error: '#C49A96',
    scrim: 'rgba(0, 0, 0, 0.6)',
    shadow: 'rgba(0, 0, 0, 0.5)',
    tones: {
      GO: { text: '#8FAEA1', container: '#222B29', fill: '#3D524A' },
      Caution: { text: '#B3A58C', container: '#2B2823', fill: '#554C3B' },
      Stop: { text: '#9F9AB5', container: '#26252E', fill: '#47435A' },
      neutral: { text: '#8A929B', container: '#252A30', fill: '#2B3138' },
    },
    zoneCards: {
      GO: buildFlatCard('#8FAEA1'),
      Caution: buildFlatCard('#B3A58C'),
      Stop: buildFlatCard('#9F9AB5'),
      unknown: buildFlatCard('#8A929B'),
    },
  },
};
