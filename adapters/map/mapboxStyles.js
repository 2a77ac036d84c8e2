export const MAPBOX_STYLE_URLS = {
  dark: 'mapbox://styles/mapbox/dark-v11',
  light: 'mapbox://styles/mapbox/outdoors-v12',
};
