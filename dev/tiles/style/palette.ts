/** Muted throughout, with no magenta, indigo or strong orange: those are the colours of the route lines. */
export const COLORS = {
  builtUp: '#E8E3D9',
  park: '#D9E9C3',
  wood: '#C4DEAE',
  woodEdge: '#A9CB92',
  water: '#B5DAEC',
  shore: '#7DB4D3',
  watercourse: '#79B5D8',
  contour: 'rgba(170, 120, 68, 0.26)',
  indexContour: 'rgba(158, 106, 56, 0.56)',
  path: '#6B645E',
  track: '#8F7B65',
  rightOfWay: '#3A8B54',
  railway: '#8E9094',
  plateBorder: '#9A9188',
  white: '#FFFFFF',
  halo: 'rgba(250, 249, 242, 0.88)',
  text: '#2B2D31',
  minorText: '#5A5853',
  summitText: '#5E4126',
  contourText: '#93643A',
  waterText: '#2F6F99',
  woodText: '#3F6B36',
  refreshment: '#86592F',
  facility: '#4A80B0',
  station: '#B5524A',
};

export const HEIGHT_TINTS = [
  { heightM: 0, rgb: [236, 242, 222] },
  { heightM: 150, rgb: [238, 242, 220] },
  { heightM: 320, rgb: [245, 242, 218] },
  { heightM: 520, rgb: [243, 234, 210] },
  { heightM: 800, rgb: [235, 224, 207] },
  { heightM: 1400, rgb: [244, 241, 238] },
];

export const SHADING = {
  contrast: 2,
  highlight: { rgb: [255, 254, 244], opacity: 0.85 },
  shadow: { rgb: [58, 72, 84], opacity: 0.3 },
};
