import { simulateAirplaneMode } from './adapters/network';

// The entry imports this module first, since libraries read the screen size and fetch as they load.

// On a wide window, preview.css makes <body> the size of a phone. React Native measures visualViewport.
Object.defineProperties(window.visualViewport, {
  width: { get: () => document.body.clientWidth / window.visualViewport.scale },
  height: { get: () => document.body.clientHeight / window.visualViewport.scale },
});

simulateAirplaneMode();
