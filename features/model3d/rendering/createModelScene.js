import {
  AmbientLight,
  Box3,
  BufferAttribute,
  BufferGeometry,
  DataTexture,
  DirectionalLight,
  DoubleSide,
  Group,
  LinearFilter,
  LinearMipmapLinearFilter,
  LineBasicMaterial,
  LineSegments,
  Mesh,
  MeshBasicMaterial,
  MeshLambertMaterial,
  PlaneGeometry,
  Raycaster,
  Scene,
  Sphere,
  SRGBColorSpace,
} from 'three';
import { createMeshBatcher, findBatchSolidId } from '../../../lib/model3d/createMeshBatcher';

const DIMENSION_COLOR = '#64748B';

function createGeometry(positions, colors) {
  const geometry = new BufferGeometry().setAttribute('position', new BufferAttribute(positions, 3));
  return colors ? geometry.setAttribute('color', new BufferAttribute(colors, 3)) : geometry;
}

function createLights() {
  const sun = new DirectionalLight('white', 1.7);
  sun.position.set(0.25, 1, 0.6);
  return [new AmbientLight('white', 1.6), sun];
}

function createGroundTexture({ pixels, width, height }) {
  return Object.assign(new DataTexture(pixels, width, height), {
    colorSpace: SRGBColorSpace,
    generateMipmaps: true,
    minFilter: LinearMipmapLinearFilter,
    magFilter: LinearFilter,
    anisotropy: 4,
    needsUpdate: true,
  });
}

/** The three.js scene: batched elements, the sheet as the ground, and dimension lines. */
export function createModelScene() {
  const listBatches = createMeshBatcher();
  // The offset pushes faces back, so that their own edges win the depth test.
  const faceMaterial = new MeshLambertMaterial({
    vertexColors: true,
    flatShading: true,
    polygonOffset: true,
    polygonOffsetFactor: 1,
    polygonOffsetUnits: 1,
  });
  const edgeMaterial = new LineBasicMaterial({ vertexColors: true });
  // The ground is drawn first and writes no depth, so it never fights a slab or hides a pipe.
  const ground = Object.assign(
    new Mesh(new BufferGeometry(), new MeshBasicMaterial({ depthWrite: false, side: DoubleSide })),
    { renderOrder: -1, visible: false },
  );
  const dimensionLines = Object.assign(
    new LineSegments(
      new BufferGeometry(),
      new LineBasicMaterial({ color: DIMENSION_COLOR, depthTest: false }),
    ),
    { renderOrder: 1, frustumCulled: false },
  );
  const model = new Group();
  const scene = new Scene().add(model, ground, dimensionLines, ...createLights());
  const objectsByBatch = new Map();

  function replaceGeometry(object, geometry) {
    object.geometry.dispose();
    object.geometry = geometry;
  }

  function addBatch(batch) {
    const faces = Object.assign(
      new Mesh(createGeometry(batch.triangles, batch.triangleColors), faceMaterial),
      { userData: { batch, field: 'triangles' } },
    );
    const edges = Object.assign(
      new LineSegments(createGeometry(batch.edges, batch.edgeColors), edgeMaterial),
      { userData: { batch, field: 'edges' } },
    );
    // three.js would otherwise compute the sphere from every vertex.
    for (const { geometry } of [faces, edges])
      geometry.boundingSphere = batch.bounds.getBoundingSphere(new Sphere());
    objectsByBatch.set(batch, [faces, edges]);
    model.add(faces, edges);
  }

  function setSolids(solids, getHighlightColor) {
    const batches = listBatches(solids, getHighlightColor);
    for (const [batch, objects] of objectsByBatch) {
      if (batches.includes(batch)) continue;
      objects.forEach((object) => object.geometry.dispose());
      model.remove(...objects);
      objectsByBatch.delete(batch);
    }
    batches.filter((batch) => !objectsByBatch.has(batch)).forEach(addBatch);
  }

  function getModelBounds() {
    const bounds = new Box3();
    for (const batch of objectsByBatch.keys()) bounds.union(batch.bounds);
    return bounds;
  }

  return {
    scene,
    setSolids,
    getModelBounds,
    getSceneBounds: () =>
      [ground, dimensionLines].reduce(
        (bounds, object) => bounds.expandByObject(object),
        getModelBounds(),
      ),

    /** image is { pixels, width, height, box }, with box in plan feet, or null. */
    setGround(image) {
      ground.material.map?.dispose();
      ground.visible = image !== null;
      if (!image) return;
      const [minX, minZ, maxX, maxZ] = image.box;
      replaceGeometry(
        ground,
        new PlaneGeometry(maxX - minX, maxZ - minZ)
          .rotateX(Math.PI / 2)
          .translate((minX + maxX) / 2, 0, (minZ + maxZ) / 2),
      );
      Object.assign(ground.material, { map: createGroundTexture(image), needsUpdate: true });
    },

    setDimensionLines(lines) {
      replaceGeometry(
        dimensionLines,
        createGeometry(Float32Array.from(lines.flatMap(({ start, end }) => [...start, ...end]))),
      );
    },

    /** position is in normalized device coordinates. An edge within toleranceFt catches a thin pipe. */
    pickSolidId(camera, position, toleranceFt) {
      const raycaster = new Raycaster();
      raycaster.setFromCamera(position, camera);
      raycaster.ray.origin.set(position.x, position.y, -1).unproject(camera);
      raycaster.params.Line.threshold = toleranceFt;
      const hits = raycaster.intersectObjects(model.children);
      const hit = hits.find(({ face }) => face) ?? hits[0];
      return hit
        ? findBatchSolidId(
            hit.object.userData.batch,
            hit.object.userData.field,
            hit.face?.a ?? hit.index,
          )
        : null;
    },

    /** Frees the GL resources. A later renderer uploads them again. */
    releaseResources() {
      ground.material.map?.dispose();
      scene.traverse((object) => {
        object.geometry?.dispose();
        object.material?.dispose();
      });
    },
  };
}
