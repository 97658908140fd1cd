import { useRef, useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { SheetCanvas } from '../../../components/sheetCanvas/SheetCanvas';
import { Fill } from '../../../components/Stack';
import { useProject } from '../../../contexts/useProject';
import { findRevealCenter, frameBox, getRecordBox } from '../../../lib/takeoff/framing';
import { listCurrentSheets } from '../../../store/sheets/selectors';
import { useActiveScene } from '../hooks/useActiveScene';
import { useCanvasTap } from '../hooks/useCanvasTap';
import { useDrawing } from '../hooks/useDrawing';
import { useSelection } from '../hooks/useSelection';
import { useSheetContent } from '../hooks/useSheetContent';
import { useSheetHistory } from '../hooks/useSheetHistory';
import { useSheetRecord } from '../hooks/useSheetRecord';
import { useSnapPoint } from '../hooks/useSnapPoint';
import { useViewerLayout } from '../hooks/useViewerLayout';
import { CalloutEditor } from './CalloutEditor';
import { DrawingControls } from './DrawingControls';
import { HistoryButtons } from './HistoryButtons';
import { Legend } from './Legend';
import { MeasurementEditor } from './MeasurementEditor';
import { ScaleButton } from './ScaleButton';
import { ShapeBar } from './ShapeBar';
import { SheetBanner } from './SheetBanner';
import { ViewerModal } from './ViewerModal';
import { ViewerToolBar } from './ViewerToolBar';

const SIDE_BY_SIDE = { flexDirection: 'row' };

/** The viewer of one sheet. params are the route's, and onOpenSheet(params) replaces them. */
export function SheetWorkspace({ sheet, params, onOpenSheet }) {
  const { measurementId: initialMeasurementId, focusBox, previewShapes } = params;
  const canvasRef = useRef(null);
  const { isTablet, hasToolRail, hasSidePanel } = useViewerLayout();
  const isReadOnly = useProject((project) => !listCurrentSheets(project).includes(sheet));
  const [isLegendOpen, setIsLegendOpen] = useState(isTablet);
  const [modalName, setModalName] = useState(null);
  /** The measurement saved or selected last, whose values the calculator offers. */
  const [recentId, setRecentId] = useState(initialMeasurementId);
  const recentMeasurement = useSheetRecord('measurements', sheet.id, recentId);

  const content = useSheetContent(sheet, params);
  const history = useSheetHistory(sheet.id);
  const drawingState = useDrawing(sheet, {
    isReadOnly,
    onSaved: setRecentId,
    onReturnToTarget: (id) => selectRecord(id),
  });
  const { drawing } = drawingState;
  const selection = useSelection(sheet, {
    initialId: initialMeasurementId,
    isSuspended: drawing !== null,
  });
  const hasSelection = Boolean(selection.measurement ?? selection.callout);
  const snapPoint = useSnapPoint(sheet, { drawingState, selection, findNear: content.findNear });
  const activeScene = useActiveScene(sheet, drawingState, selection);
  const handleTap = useCanvasTap({
    canvasRef,
    content,
    selection,
    isPanelOpen: isLegendOpen || hasSelection,
    onSelect: (id) => selectRecord(id),
  });
  const [initialBox] = useState(() => {
    if (focusBox) return frameBox(focusBox, !hasSidePanel && Boolean(recentMeasurement));
    return recentMeasurement && frameBox(getRecordBox(recentMeasurement), !hasSidePanel);
  });

  function selectRecord(id, mode) {
    selection.selectRecord(id, mode);
    if (id !== null && !content.callouts.some((callout) => callout.id === id)) setRecentId(id);
    if (!isTablet) setIsLegendOpen(false);
  }

  function selectTool(tool) {
    // A search highlight could be mistaken for a takeoff.
    if (params.highlightBox) onOpenSheet({ ...params, highlightBox: undefined });
    if (drawingState.switchTool(tool === drawing?.tool ? null : tool)) selectRecord(null);
  }

  function showRecord(record) {
    if (record.sheetId !== sheet.id) {
      onOpenSheet({ sheetId: record.sheetId, measurementId: record.id });
    } else if (drawingState.switchTool(null)) {
      selectRecord(record.id);
      canvasRef.current.zoomToBox(frameBox(getRecordBox(record), !hasSidePanel));
    }
  }

  /** Moves a sheet that is small enough on screen above the bottom sheet. */
  function revealSheet() {
    const box = canvasRef.current.getViewport()?.box;
    const center =
      box && findRevealCenter([0, 0, sheet.widthPx, sheet.heightPx], box.slice(0, 2), box);
    if (center) canvasRef.current.centerOn(center);
  }

  function toggleLegend() {
    const isOpening = hasSelection || !isLegendOpen;
    selection.selectRecord(null);
    setIsLegendOpen(isOpening);
    if (isOpening && !hasSidePanel) revealSheet();
  }

  const isShaping = selection.measurement !== null && selection.mode !== 'details';

  function renderPanel() {
    const { measurement, callout } = selection;
    const editorProps = { isReadOnly, onClose: () => selectRecord(null) };
    if (modalName && !hasSidePanel) return null;
    if (callout) return <CalloutEditor key={callout.id} callout={callout} {...editorProps} />;
    if (measurement && (isTablet || !isShaping)) {
      return (
        <MeasurementEditor
          key={measurement.id}
          measurement={measurement}
          sheet={sheet}
          onSelect={selectRecord}
          onStartDrawing={drawingState.replaceDrawing}
          onOpenCalculator={() => setModalName('overrideCalculator')}
          {...editorProps}
        />
      );
    }
    return (
      isLegendOpen && (
        <Legend sheet={sheet} onShowRecord={showRecord} onClose={() => setIsLegendOpen(false)} />
      )
    );
  }

  const toolBar = (
    <ViewerToolBar
      sheet={sheet}
      isReadOnly={isReadOnly}
      activeTool={drawing?.tool}
      onSelectTool={selectTool}
      onOpenModal={setModalName}
    />
  );
  return (
    <Screen
      isDark
      title={sheet.name}
      subtitle={sheet.title}
      onPressTitle={() => setModalName('sheets')}
      actions={
        <>
          <ScaleButton sheet={sheet} isReadOnly={isReadOnly} />
          <IconButton
            icon="layers-outline"
            label="Legend"
            color="onNavigation"
            onPress={toggleLegend}
          />
        </>
      }
    >
      <Fill style={SIDE_BY_SIDE}>
        {hasToolRail && toolBar}
        <Fill>
          <SheetBanner
            sheet={sheet}
            isReadOnly={isReadOnly}
            hasPreview={Boolean(previewShapes)}
            onOpenSheet={onOpenSheet}
          />
          <Fill style={SIDE_BY_SIDE}>
            <Fill>
              <SheetCanvas
                ref={canvasRef}
                label={`Sheet ${sheet.name}`}
                layers={content.layers}
                scene={content.scene}
                activeScene={activeScene}
                initialBox={initialBox}
                isPlacing={drawing !== null}
                handles={isReadOnly ? undefined : selection.handles}
                snapPoint={snapPoint}
                onPlace={drawingState.addPoint}
                onPreview={drawingState.setPreviewPoint}
                onTap={handleTap}
                onHandleMove={selection.moveHandle}
                onHandleDrop={selection.dropHandle}
              />
              {!drawing && !isShaping && !isReadOnly && <HistoryButtons history={history} />}
            </Fill>
            {renderPanel()}
          </Fill>
          {drawing && (
            <DrawingControls sheet={sheet} drawingState={drawingState} history={history} />
          )}
          {isShaping && (
            <ShapeBar selection={selection} options={drawingState.options} history={history} />
          )}
        </Fill>
      </Fill>
      {!hasToolRail && toolBar}

      <ViewerModal
        name={modalName}
        sheet={sheet}
        isReadOnly={isReadOnly}
        measurement={selection.measurement ?? recentMeasurement}
        onChange={setModalName}
        onSelectTool={selectTool}
        onOpenSheet={onOpenSheet}
      />
    </Screen>
  );
}
