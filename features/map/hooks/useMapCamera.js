import { useRef, useState } from 'react';
import { fitCamera, projectToWorld } from '../../../lib/geodesy/webMercator';
import { computeDistance } from '../../../lib/geometry/points';

const UNITED_STATES = {
  coords: [
    [-124, 25],
    [-67, 49],
  ],
};
const ZOOM_TOLERANCE = 0.01;

function toCamera({ coords, zoom }, size) {
  return zoom ? { center: coords[0], zoom } : fitCamera(coords, size);
}

function isSameCamera(first, second) {
  const centers = [first, second].map(({ center }) => projectToWorld(center, first.zoom));
  return Math.abs(first.zoom - second.zoom) < ZOOM_TOLERANCE && computeDistance(...centers) < 1;
}

/**
 * Returns the camera to request of a map, which is null until its first layout. The map moves to
 * each new focus, { coords, zoom? }, and stays for null. getLiveCamera includes the user's gestures.
 */
export function useMapCamera(focus) {
  const [size, setSize] = useState(null);
  const [request, setRequest] = useState(null);
  const liveCameraRef = useRef(null);
  const getLiveCamera = () => liveCameraRef.current ?? request?.camera ?? null;
  const moveTo = (target, paneSize = size) =>
    setRequest({ focus, target, camera: toCamera(target, paneSize) });

  if (size && request?.focus !== focus) {
    if (request && !focus) setRequest({ ...request, focus });
    else moveTo(focus ?? UNITED_STATES);
  }

  return {
    camera: request?.camera ?? null,
    getLiveCamera,
    moveTo,

    setLiveCamera(camera) {
      liveCameraRef.current = camera;
    },

    /** Requests the live camera, so that a map that mounts again opens where the user left it. */
    keepLiveCamera() {
      const camera = getLiveCamera();
      if (camera) moveTo({ coords: [camera.center], zoom: camera.zoom });
    },

    /** A rotation fits an unmoved map again. A bar changes only the height, and moves nothing. */
    handleLayout({ nativeEvent: { layout } }) {
      if (layout.height === 0) return;
      const nextSize = [layout.width, layout.height];
      setSize(nextSize);
      if (request && layout.width !== size[0] && isSameCamera(request.camera, getLiveCamera()))
        moveTo(request.target, nextSize);
    },
  };
}
