import { Box3, OrthographicCamera, Vector3 } from 'three';

const VIEW_ANGLES = {
  isometric: { azimuth: Math.PI / 4, elevation: Math.asin(1 / Math.sqrt(3)) },
  top: { azimuth: 0, elevation: Math.PI / 2 },
  front: { azimuth: 0, elevation: 0 },
};
const RADIANS_PER_POINT = 0.008;
const MIN_ELEVATION = -Math.PI / 6;
const FIT_MARGIN = 1.3;
const ZOOM_RANGE = [0.2, 200];

/**
 * An orthographic camera that circles a target. Its depth is linear and spans only the model, which
 * keeps Android's 16-bit depth buffer precise enough.
 */
export function createOrbitCamera() {
  const camera = new OrthographicCamera();
  camera.rotation.order = 'YXZ';
  const target = new Vector3();
  const bounds = new Box3(new Vector3(-1, -1, -1), new Vector3(1, 1, 1));
  let angles = VIEW_ANGLES.isometric;
  let size = { width: 1, height: 1 };
  let fitFeetPerPoint = 1;
  let zoom = 1;

  const getFeetPerPoint = () => fitFeetPerPoint / zoom;
  const getViewBounds = (box) => box.clone().applyMatrix4(camera.matrixWorldInverse);

  /** sceneBounds also covers the ground, which must not be clipped. */
  function updateCamera(sceneBounds = bounds) {
    camera.position.copy(target);
    camera.rotation.set(-angles.elevation, angles.azimuth, 0);
    camera.updateMatrixWorld();
    const { min, max } = getViewBounds(sceneBounds);
    const [halfWidth, halfHeight] = [size.width, size.height].map(
      (length) => (length * getFeetPerPoint()) / 2,
    );
    Object.assign(camera, {
      left: -halfWidth,
      right: halfWidth,
      top: halfHeight,
      bottom: -halfHeight,
      near: -max.z - 1,
      far: -min.z + 1,
    });
    camera.updateProjectionMatrix();
    return camera;
  }

  function fitModel() {
    bounds.getCenter(target);
    updateCamera();
    const extent = getViewBounds(bounds).getSize(new Vector3());
    fitFeetPerPoint = Math.max(extent.x / size.width, extent.y / size.height) * FIT_MARGIN;
    zoom = 1;
  }

  return {
    updateCamera,
    fitModel,
    getFeetPerPoint,
    getSize: () => size,
    setBounds: (box) => bounds.copy(box),
    setSize(nextSize) {
      size = nextSize;
    },
    showView(viewName) {
      angles = VIEW_ANGLES[viewName];
      fitModel();
    },
    orbitBy(deltaX, deltaY) {
      const elevation = Math.min(
        Math.PI / 2,
        Math.max(MIN_ELEVATION, angles.elevation + deltaY * RADIANS_PER_POINT),
      );
      angles = { azimuth: angles.azimuth - deltaX * RADIANS_PER_POINT, elevation };
    },
    panBy(deltaX, deltaY) {
      target.add(
        new Vector3(-deltaX, deltaY, 0)
          .multiplyScalar(getFeetPerPoint())
          .applyEuler(camera.rotation),
      );
    },
    zoomBy(factor) {
      zoom = Math.min(ZOOM_RANGE[1], Math.max(ZOOM_RANGE[0], zoom * factor));
    },
  };
}
