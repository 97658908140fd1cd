import { useState } from 'react';
import { ActionMenu } from '../../../components/ActionMenu';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { navigateToTab } from '../../../components/navigateToTab';
import { ProjectSwitcher } from '../../../components/ProjectSwitcher';
import { Screen } from '../../../components/Screen';
import { Fill } from '../../../components/Stack';
import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { commitPendingFields } from '../../../components/useAutosaveText';
import { useProject, useProjectState } from '../../../contexts/useProject';
import { getEstimate, getEstimateTotals } from '../../../store/estimate/selectors';
import { listActiveSummaries } from '../../../store/project/selectors';
import { BidFormTab } from '../components/bid/BidFormTab';
import { ChecksTab } from '../components/bid/ChecksTab';
import { MarkupsTab } from '../components/bid/MarkupsTab';
import { BidTotalHeader } from '../components/BidTotalHeader';
import { LinesTab } from '../components/lines/LinesTab';
import { StartEstimate } from '../components/lines/StartEstimate';

const TABS = [
  { value: 'lines', label: 'Lines', Content: LinesTab },
  { value: 'markups', label: 'Markups', Content: MarkupsTab },
  { value: 'bidForm', label: 'Bid form', Content: BidFormTab },
  { value: 'checks', label: 'Checks', Content: ChecksTab },
];

const MENU_ROUTES = [
  { name: 'RefreshQuantities', label: 'Refresh quantities', icon: 'refresh-outline' },
  { name: 'ProductionReview', label: 'Production review', icon: 'people-outline' },
  { name: 'ExternalDocuments', label: 'External documents', icon: 'link-outline' },
  { name: 'Codebook', label: 'Codebook', icon: 'book-outline' },
];

/** Wraps an action that reads or leaves the estimate, so that it includes the text being typed. */
const afterCommit = (action) => (value) => commitPendingFields() && action(value);

function NoProjectState({ navigation, onChooseProject }) {
  const hasProjects = useProjectState(listActiveSummaries).length > 0;
  return (
    <EmptyState
      icon="calculator-outline"
      title="No project open"
      message={
        hasProjects
          ? 'Choose the project that you want to price.'
          : 'Create a project first, then price it here.'
      }
      actionLabel={hasProjects ? 'Choose a project' : 'Go to Projects'}
      onAction={hasProjects ? onChooseProject : () => navigateToTab(navigation, 'Projects')}
    />
  );
}

export function EstimateScreen({ navigation, route }) {
  const projectName = useProject((project) => project.info.name);
  const estimate = useProject(getEstimate);
  const totals = useProject(getEstimateTotals);
  const [openSheet, setOpenSheet] = useState(null);
  const { value: tab, Content } = TABS.find(({ value }) => value === route.params?.tab) ?? TABS[0];

  const hasProject = projectName !== null;
  const closeSheet = () => setOpenSheet(null);
  const chooseProject = afterCommit(() => setOpenSheet('projects'));

  return (
    <Screen
      isTabRoot
      title="Estimate"
      subtitle={projectName}
      onPressTitle={hasProject ? chooseProject : undefined}
      actions={
        estimate && (
          <>
            <IconButton
              icon="time-outline"
              label="History"
              onPress={afterCommit(() => navigation.navigate('EstimateHistory'))}
            />
            <IconButton
              icon="share-outline"
              label="Reports"
              onPress={afterCommit(() => navigation.navigate('Reports'))}
            />
            <IconButton
              icon="ellipsis-horizontal"
              label="Estimate actions"
              onPress={afterCommit(() => setOpenSheet('menu'))}
            />
          </>
        )
      }
      headerContent={
        estimate && (
          <BidTotalHeader totals={totals}>
            <UnderlineTabs
              options={TABS}
              value={tab}
              onChange={afterCommit((value) => navigation.setParams({ tab: value }))}
            />
          </BidTotalHeader>
        )
      }
    >
      {!hasProject && <NoProjectState navigation={navigation} onChooseProject={chooseProject} />}
      {hasProject && !estimate && <StartEstimate />}
      {estimate && (
        <Fill key={estimate.id}>
          <Content estimate={estimate} totals={totals} />
        </Fill>
      )}
      {openSheet === 'projects' && <ProjectSwitcher onClose={closeSheet} />}
      {openSheet === 'menu' && (
        <ActionMenu
          title="Estimate"
          actions={MENU_ROUTES.map(({ name, ...action }) => ({
            ...action,
            onPress: () => navigation.navigate(name),
          }))}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
