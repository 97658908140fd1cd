import { Vector2 } from 'three';
import { addModelElements } from '../../../store/model3d/commands';
import { listSolids } from '../../../store/model3d/selectors';
import { buildModelProject } from '../../../tests/support/buildModelProject';
import { createModelScene } from './createModelScene';
import { createOrbitCamera } from './createOrbitCamera';

function pickAtCenter(measurementIds, viewName) {
  const solids = listSolids(
    buildModelProject((draft) =>
      addModelElements(draft, { measurementIds, sizes: { height: 9, thickness: 0.5 } }),
    ),
  );
  const modelScene = createModelScene();
  const orbitCamera = createOrbitCamera();
  modelScene.setSolids(solids, () => null);
  orbitCamera.setSize({ width: 390, height: 400 });
  orbitCamera.setBounds(modelScene.getModelBounds());
  orbitCamera.showView(viewName);
  const solidId = modelScene.pickSolidId(
    orbitCamera.updateCamera(modelScene.getSceneBounds()),
    new Vector2(0, 0),
    0.1,
  );
  return solids.find(({ id }) => id === solidId)?.name;
}

test('a pick from the front finds the nearest element', () => {
  expect(pickAtCenter(['Floor', 'Office wall', 'Perimeter'], 'front')).toBe('Perimeter');
});

test('a pick from the top passes between the walls to the slab', () => {
  expect(pickAtCenter(['Perimeter', 'Floor'], 'top')).toBe('Floor');
});
