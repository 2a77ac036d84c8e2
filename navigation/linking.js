export function createLinking({ webBaseUrl }) {
  return {
    prefixes: ['wendwell://', webBaseUrl],
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: { Explore: 'explore' } }, PlaceDetail: 'places/:placeId' },
    },
  };
}
