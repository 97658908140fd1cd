import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { CanvasBar } from '../../../components/CanvasBar';
import { IconButton } from '../../../components/IconButton';
import { Spinner } from '../../../components/Progress';
import { Screen } from '../../../components/Screen';
import { Fill } from '../../../components/Stack';
import { useServices } from '../../../contexts/ServicesContext';
import { useProject } from '../../../contexts/useProject';
import { useIsWideLayout, useStyles } from '../../../contexts/useTheme';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import { runUntrackedCommand } from '../../../store/revisions/addendumTasks';
import { markRegionViewed } from '../../../store/revisions/comparisonCommands';
import { findPair } from '../../../store/revisions/selectors';
import { CompareCanvas, padBox } from '../components/CompareCanvas';
import { FadeSlider } from '../components/FadeSlider';
import { NoRevisionScreen } from '../components/NoRevisionScreen';
import { RegionList } from '../components/RegionList';
import { RegionStepper } from '../components/RegionStepper';
import { useMissingComparison } from '../hooks/useMissingComparison';

/** The drawing shown around a region, as a fraction of the sheet's width. */
const CONTEXT_FRACTION = 0.025;
/** The fade at which both revisions show in full. */
const OVERLAY_FADE = 0.5;

function describeRevisions({ addenda, pendingPages }, { sheet, previousSheet }) {
  const previousName = addenda[previousSheet.addendumId]?.name ?? 'Original';
  if (pendingPages[sheet.id]) return `${previousName} to imported sheet`;
  return `${previousName} to ${addenda[sheet.addendumId]?.name ?? 'revision'}`;
}

function ComparingBar({ error, onRetry }) {
  if (!error)
    return (
      <CanvasBar title="Comparing" caption="Lining up the two drawings">
        <Spinner label="Comparing" />
      </CanvasBar>
    );
  return (
    <CanvasBar title="Could not compare" caption={getErrorMessage(error)}>
      <Button label="Try again" onPress={onRetry} />
    </CanvasBar>
  );
}

function RevisionComparison({ navigation, pair }) {
  const { sheet, comparison } = pair;
  const styles = useStyles(createStyles);
  const services = useServices();
  const isWide = useIsWideLayout();
  const subtitle = useProject((project) => describeRevisions(project, pair));
  const isPending = useProject((project) => sheet.id in project.pendingPages);
  const { error, retryComparison } = useMissingComparison(pair);
  const canvasRef = useRef(null);
  const [selection, setSelection] = useState(null);
  const [fade, setFade] = useState(OVERLAY_FADE);
  const [isListOpen, setIsListOpen] = useState(false);
  // A new alignment replaces the comparison and its regions.
  const selectedIndex =
    selection?.comparisonId === comparison?.id ? (selection?.regionIndex ?? null) : null;
  const hasRegions = comparison?.regions.length > 0;
  const openRoute = (name) => () => navigation.navigate(name, { sheetId: sheet.id });

  function selectRegion(regionIndex) {
    const nextSelection = { comparisonId: comparison.id, regionIndex };
    setSelection(nextSelection);
    setIsListOpen(false);
    canvasRef.current.zoomToBox(
      padBox(comparison.regions[regionIndex].box, sheet.widthPx * CONTEXT_FRACTION),
    );
    runUntrackedCommand(services, markRegionViewed, nextSelection);
  }

  const regionList = hasRegions && (
    <RegionList
      sheet={sheet}
      regions={comparison.regions}
      selectedIndex={selectedIndex}
      onSelect={selectRegion}
    />
  );
  const actions = (
    <>
      {isPending ? (
        <IconButton
          icon="locate-outline"
          label="Align by two points"
          color="onNavigation"
          onPress={openRoute('AlignRevisions')}
        />
      ) : (
        <IconButton
          icon="document-outline"
          label="Open the sheet"
          color="onNavigation"
          onPress={openRoute('SheetViewer')}
        />
      )}
      {hasRegions && !isWide && (
        <IconButton
          icon="list-outline"
          label="List the changes"
          color="onNavigation"
          onPress={() => setIsListOpen(true)}
        />
      )}
    </>
  );

  return (
    <Screen isDark title={sheet.name} subtitle={subtitle} actions={actions}>
      {comparison?.alignment === 'failed' &&
        (isPending ? (
          <Banner
            tone="warning"
            message="The drawings don’t line up."
            actionLabel="Align"
            onAction={openRoute('AlignRevisions')}
          />
        ) : (
          <Banner
            tone="warning"
            message="The drawings don’t line up. To align them by two points, undo the addendum and apply it again."
          />
        ))}
      <Fill style={styles.row}>
        <Fill>
          <CompareCanvas
            {...pair}
            canvasRef={canvasRef}
            fade={fade}
            selectedIndex={selectedIndex}
            onSelectRegion={selectRegion}
          />
        </Fill>
        {isWide && hasRegions && <ScrollView style={styles.sidePane}>{regionList}</ScrollView>}
      </Fill>
      <View style={isWide && styles.row}>
        <View style={isWide && styles.wideSlider}>
          <FadeSlider value={fade} onChange={setFade} />
        </View>
        <View style={isWide && styles.wideStepper}>
          {comparison ? (
            <RegionStepper
              sheet={sheet}
              comparison={comparison}
              selectedIndex={selectedIndex}
              onSelect={selectRegion}
              onDone={() => navigation.goBack()}
            />
          ) : (
            <ComparingBar error={error} onRetry={retryComparison} />
          )}
        </View>
      </View>
      {isListOpen && (
        <BottomSheet
          isFlush
          title="Changes"
          subtitle="Largest first"
          onClose={() => setIsListOpen(false)}
        >
          {regionList}
        </BottomSheet>
      )}
    </Screen>
  );
}

/** route.params.sheetId is the newer revision, or a page that awaits confirmation. */
export function CompareRevisionsScreen({ navigation, route }) {
  const pair = useProject((project) => findPair(project, route.params.sheetId));
  if (!pair) return <NoRevisionScreen />;
  return <RevisionComparison key={pair.sheet.id} navigation={navigation} pair={pair} />;
}

const SIDE_PANE_WIDTH = 320;

const createStyles = (colors) => ({
  row: { flexDirection: 'row' },
  wideSlider: { flex: 1 },
  wideStepper: { width: SIDE_PANE_WIDTH, borderLeftWidth: 1, borderLeftColor: colors.border },
  sidePane: {
    flexGrow: 0,
    width: SIDE_PANE_WIDTH,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.surface,
  },
});
