import { useMemo, useState } from 'react';
import { useToast } from '../../../components/useToast';
import { createId } from '../../../lib/createId';
import { computeBoundingBox, getBoxCorners } from '../../../lib/geometry/points';
import { findScaleRegion } from '../../../lib/scale/getScaleAtPoint';
import { computeRegionBox } from '../../../lib/scale/scaleRegions';
import { buildSelectionScene } from '../calibrationScenes';

/** Holds scale regions that are not saved yet, with the canvas props that select and reshape them. */
export function useRegionEditor() {
  const { showError } = useToast();
  const [{ regions, isEdited }, setDraft] = useState({ regions: [], isEdited: false });
  const [selectedId, setSelectedId] = useState(null);
  /** While a region is being added: { scaleFtPerPx, firstCorner }. */
  const [newRegion, setNewRegion] = useState(null);
  const [previewBox, setPreviewBox] = useState(null);

  const selectedRegion = regions.find(({ id }) => id === selectedId) ?? null;
  const handles = useMemo(
    () =>
      selectedRegion
        ? getBoxCorners(selectedRegion.box).map((point, index) => ({ id: String(index), point }))
        : [],
    [selectedRegion],
  );
  const getOppositeCorner = (handleId) => handles[(Number(handleId) + 2) % 4].point;
  const editRegions = (nextRegions) => setDraft({ regions: nextRegions, isEdited: true });

  function updateSelected(changes) {
    editRegions(
      regions.map((region) => (region === selectedRegion ? { ...region, ...changes } : region)),
    );
  }

  function finishBox(firstCorner, secondCorner, applyBox) {
    setPreviewBox(null);
    try {
      applyBox(computeRegionBox(firstCorner, secondCorner));
    } catch (error) {
      showError(error);
    }
  }

  function addRegion(box) {
    const region = { id: createId(), name: '', box, scaleFtPerPx: newRegion.scaleFtPerPx };
    editRegions([...regions, region]);
    setSelectedId(region.id);
    setNewRegion(null);
  }

  const firstCorner = newRegion?.firstCorner;
  return {
    regions,
    isEdited,
    selectedRegion,
    isAdding: newRegion !== null,
    selectRegion: setSelectedId,
    updateSelected,
    deleteSelected: () => editRegions(regions.filter((region) => region !== selectedRegion)),
    cancelAdding: () => setNewRegion(null),
    startAdding(scaleFtPerPx) {
      setSelectedId(null);
      setNewRegion({ scaleFtPerPx, firstCorner: null });
    },
    loadRegions(initialRegions) {
      setDraft({
        regions: initialRegions.map((region) => ({ id: createId(), ...region })),
        isEdited: false,
      });
      setSelectedId(null);
      setNewRegion(null);
    },
    canvasProps: {
      isPlacing: newRegion !== null,
      handles,
      activeScene: buildSelectionScene(
        previewBox ?? selectedRegion?.box ?? (firstCorner && computeBoundingBox([firstCorner])),
      ),
      onTap: (point) => setSelectedId(findScaleRegion({ scaleRegions: regions }, point)?.id),
      onPreview: (point) =>
        setPreviewBox(point && computeBoundingBox([firstCorner ?? point, point])),
      onPlace(point) {
        if (firstCorner) finishBox(firstCorner, point, addRegion);
        else setNewRegion({ ...newRegion, firstCorner: point });
      },
      onHandleMove: (id, point) =>
        setPreviewBox(point && computeBoundingBox([getOppositeCorner(id), point])),
      onHandleDrop: (id, point) =>
        finishBox(getOppositeCorner(id), point, (box) => updateSelected({ box })),
    },
  };
}
