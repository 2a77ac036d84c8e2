import { useEffect, useLayoutEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { getCameraForBounds, getViewport, toCanvasCamera } from './viewport';

const ANIMATION_DURATION_MS = 500;
// Mapbox's own idle event waits for tiles, which may never arrive on a poor connection.
const IDLE_DELAY_MS = 150;

/** Moves the camera of canvasRef, and calls onCameraIdle once the camera has stopped. */
export function useMapCamera({ canvasRef, initialCanvasCamera, padding, onCameraIdle }) {
  const isMotionReduced = useReducedMotion();
  const propsRef = useRef({ padding, onCameraIdle });
  const stateRef = useRef({
    canvasCamera: initialCanvasCamera,
    size: null,
    isLoaded: false,
    isUserGesture: false,
    pendingTarget: null,
    idleTimer: null,
  });

  useLayoutEffect(() => {
    propsRef.current = { padding, onCameraIdle };
  });

  useEffect(() => {
    const state = stateRef.current;
    return () => clearTimeout(state.idleTimer);
  }, []);

  /** Before the first layout, only the centre and zoom are meaningful. */
  function getCurrentViewport() {
    const { canvasCamera, size } = stateRef.current;
    return getViewport(canvasCamera, size ?? { width: 0, height: 0 }, propsRef.current.padding);
  }

  function reportViewport() {
    const { size, isUserGesture, pendingTarget } = stateRef.current;
    if (!size || pendingTarget) return;
    stateRef.current.isUserGesture = false;
    propsRef.current.onCameraIdle?.({ ...getCurrentViewport(), isUserGesture });
  }

  function handleCameraChange(canvasCamera, isUserGesture) {
    const state = stateRef.current;
    state.canvasCamera = canvasCamera;
    state.isUserGesture = state.isUserGesture || isUserGesture;
    clearTimeout(state.idleTimer);
    state.idleTimer = setTimeout(reportViewport, IDLE_DELAY_MS);
  }

  /** target is { camera } or { bounds }. It is deferred until the map has loaded and has a size. */
  function moveTo(target, { isAnimated = !isMotionReduced, isUserGesture = false } = {}) {
    const state = stateRef.current;
    state.pendingTarget = state.isLoaded && state.size ? null : target;
    if (state.pendingTarget) return;

    const currentPadding = propsRef.current.padding;
    const camera = target.camera ?? getCameraForBounds(target.bounds, state.size, currentPadding);
    const canvasCamera = toCanvasCamera(
      { zoom: state.canvasCamera.zoom, ...camera },
      currentPadding,
    );
    state.isUserGesture = false;
    handleCameraChange(canvasCamera, isUserGesture);
    canvasRef.current?.setCamera(canvasCamera, isAnimated ? ANIMATION_DURATION_MS : 0);
  }

  function applyPendingTarget() {
    const { pendingTarget } = stateRef.current;
    if (pendingTarget) moveTo(pendingTarget, { isAnimated: false });
  }

  function handleLoad() {
    if (stateRef.current.isLoaded) return;
    stateRef.current.isLoaded = true;
    handleCameraChange(stateRef.current.canvasCamera, false);
    applyPendingTarget();
  }

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen can report an empty layout.
    if (layout.width === 0 || layout.height === 0) return;
    const state = stateRef.current;
    if (!state.size && state.isLoaded) handleCameraChange(state.canvasCamera, false);
    state.size = { width: layout.width, height: layout.height };
    applyPendingTarget();
  }

  return { getCurrentViewport, moveTo, handleCameraChange, handleLoad, handleLayout };
}
