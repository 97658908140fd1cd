import { PixelRatio } from 'react-native';
import { makeMutable } from 'react-native-reanimated';
import { Vector2, Vector3, WebGLRenderer } from 'three';
import { createModelScene } from './createModelScene';
import { createOrbitCamera } from './createOrbitCamera';
import { createOrbitGesture } from './createOrbitGesture';

const PICK_TOLERANCE = 14;

function createRenderer(gl, { width, height }) {
  const canvas = {
    width: 0,
    height: 0,
    style: {},
    addEventListener() {},
    removeEventListener() {},
  };
  const renderer = new WebGLRenderer({ canvas, context: gl });
  renderer.setDrawingBufferSize(width, height, PixelRatio.get());
  return renderer;
}

/**
 * The 3D view's state outside React. It draws one frame after each change and none otherwise.
 * labelPositions is a shared value with the screen position of each dimension's text.
 */
export function createModelView() {
  const modelScene = createModelScene();
  const orbitCamera = createOrbitCamera();
  const labelPositions = makeMutable([]);
  let graphics = null;
  let frameRequest = null;
  let props = {};

  function projectMidpoint({ start, end }, camera) {
    const { width, height } = orbitCamera.getSize();
    const { x, y } = new Vector3(...start).lerp(new Vector3(...end), 0.5).project(camera);
    return [((1 + x) * width) / 2, ((1 - y) * height) / 2];
  }

  function drawFrame() {
    frameRequest = null;
    if (!graphics) return;
    const camera = orbitCamera.updateCamera(modelScene.getSceneBounds());
    graphics.renderer.setClearColor(props.backgroundColor);
    graphics.renderer.render(modelScene.scene, camera);
    graphics.gl.endFrameEXP();
    labelPositions.set(props.dimensionLines.map((line) => projectMidpoint(line, camera)));
  }

  function requestFrame() {
    frameRequest ??= requestAnimationFrame(drawFrame);
  }

  function withRedraw(change) {
    return (...args) => {
      change(...args);
      requestFrame();
    };
  }

  function selectAt({ x, y }) {
    const { width, height } = orbitCamera.getSize();
    const camera = orbitCamera.updateCamera(modelScene.getSceneBounds());
    const position = new Vector2((2 * x) / width - 1, 1 - (2 * y) / height);
    props.onSelect?.(
      modelScene.pickSolidId(camera, position, PICK_TOLERANCE * orbitCamera.getFeetPerPoint()),
    );
  }

  function releaseGraphics() {
    cancelAnimationFrame(frameRequest);
    frameRequest = null;
    modelScene.releaseResources();
    graphics?.renderer.dispose();
    graphics = null;
  }

  function dragCamera({ changeX, changeY, numberOfPointers }) {
    if (numberOfPointers > 1) orbitCamera.panBy(changeX, changeY);
    else orbitCamera.orbitBy(changeX, changeY);
  }

  return {
    labelPositions,
    releaseGraphics,
    gesture: createOrbitGesture({
      onDrag: withRedraw(dragCamera),
      onPinch: withRedraw(({ scaleChange }) => orbitCamera.zoomBy(scaleChange)),
      onTap: selectAt,
    }),
    showView: withRedraw(orbitCamera.showView),
    fitModel: withRedraw(orbitCamera.fitModel),

    attachContext: withRedraw((gl, size) => {
      releaseGraphics();
      orbitCamera.setSize(size);
      orbitCamera.fitModel();
      graphics = { gl, renderer: createRenderer(gl, size) };
    }),

    /** The camera refits when elements are added or removed, but not when one is edited. */
    setProps(nextProps) {
      const previous = props;
      props = nextProps;
      const hasChanged = (name) => props[name] !== previous[name];
      if (hasChanged('solids') || hasChanged('getHighlightColor'))
        modelScene.setSolids(props.solids, props.getHighlightColor);
      if (hasChanged('solids') && props.solids.length > 0) {
        orbitCamera.setBounds(modelScene.getModelBounds());
        if (
          props.solids.length !== previous.solids?.length ||
          props.solids[0].id !== previous.solids[0].id
        )
          orbitCamera.fitModel();
      }
      if (hasChanged('ground')) modelScene.setGround(props.ground);
      if (hasChanged('dimensionLines')) modelScene.setDimensionLines(props.dimensionLines);
      if (
        ['solids', 'getHighlightColor', 'ground', 'dimensionLines', 'backgroundColor'].some(
          hasChanged,
        )
      )
        requestFrame();
    },
  };
}
