import { useMemo, useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/FloatingButton';
import { IconButton } from '../../../components/IconButton';
import { navigateToTab } from '../../../components/navigateToTab';
import { ProjectSwitcher } from '../../../components/ProjectSwitcher';
import { QuoteSyncBanner } from '../../../components/QuoteSyncBanner';
import { Screen } from '../../../components/Screen';
import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { useProject, useProjectState } from '../../../contexts/useProject';
import { formatCount } from '../../../lib/units/formatNumber';
import { listActiveSummaries } from '../../../store/project/selectors';
import { linkOriginRequests } from '../../../store/quotes/commands';
import { listLinkableRequests, listProjectRequests } from '../../../store/quotes/selectors';
import { QuotesGate } from '../components/QuotesGate';
import { RequestList } from '../components/RequestList';
import { useQuoteCommands, useQuoteData } from '../hooks/useQuotes';

const GROUPINGS = [
  { value: 'scope', label: 'By scope' },
  { value: 'vendor', label: 'By vendor' },
  { value: 'project', label: 'All projects' },
];

function LinkOriginBanner({ projectInfo }) {
  const requestCount = listLinkableRequests(useQuoteData(), projectInfo).length;
  const { tryCommand } = useQuoteCommands();
  if (requestCount === 0) return null;
  return (
    <Banner
      message={`This project is a copy, and its original has ${formatCount(requestCount, 'quote request')}.`}
      actionLabel="Show here"
      onAction={() =>
        tryCommand(linkOriginRequests, { projectInfo }, 'These quotes now show in both projects.')
      }
    />
  );
}

export function QuotesScreen({ navigation }) {
  const data = useQuoteData();
  const projectInfo = useProject((project) => project.info);
  const hasProjects = useProjectState(listActiveSummaries).length > 0;
  const [selectedGrouping, setSelectedGrouping] = useState('scope');
  const [isSwitching, setIsSwitching] = useState(false);
  const projectId = projectInfo?.id;
  const grouping = projectId ? selectedGrouping : 'project';
  const requests = useMemo(
    () =>
      grouping === 'project'
        ? [...data.quoteRequests.values()]
        : listProjectRequests(data, projectId),
    [data, grouping, projectId],
  );

  const openSwitcher = () => setIsSwitching(true);
  function getMainAction() {
    if (projectId)
      return { label: 'Request quotes', onPress: () => navigation.navigate('NewQuoteRequest') };
    return hasProjects
      ? { label: 'Choose a project', onPress: openSwitcher }
      : { label: 'Go to Projects', onPress: () => navigateToTab(navigation, 'Projects') };
  }
  const mainAction = getMainAction();

  return (
    <Screen
      isTabRoot
      title="Quotes"
      subtitle={projectInfo?.name ?? (hasProjects ? 'Choose a project' : undefined)}
      onPressTitle={hasProjects ? openSwitcher : undefined}
      actions={
        <>
          <IconButton
            icon="people-outline"
            label="Vendors"
            onPress={() => navigation.navigate('Vendors')}
          />
          <IconButton
            icon="person-circle-outline"
            label="Account"
            onPress={() => navigation.navigate('Account')}
          />
        </>
      }
      headerContent={
        projectInfo &&
        data.quoteRequests.size > 0 && (
          <UnderlineTabs options={GROUPINGS} value={grouping} onChange={setSelectedGrouping} />
        )
      }
    >
      <QuotesGate>
        <QuoteSyncBanner />
        {projectInfo && <LinkOriginBanner projectInfo={projectInfo} />}
        {requests.length > 0 ? (
          <>
            <RequestList requests={requests} grouping={grouping} />
            {projectInfo && <FloatingButton {...mainAction} />}
          </>
        ) : (
          <EmptyState
            icon="pricetags-outline"
            title="No quote requests yet"
            message={
              projectInfo
                ? 'Ask suppliers and subs to price a scope, then compare their replies side by side.'
                : 'Open a project, then ask suppliers and subs to price its scopes.'
            }
            actionLabel={mainAction.label}
            onAction={mainAction.onPress}
          >
            <Button
              variant="link"
              label="Manage vendors"
              onPress={() => navigation.navigate('Vendors')}
            />
          </EmptyState>
        )}
      </QuotesGate>
      {isSwitching && <ProjectSwitcher onClose={() => setIsSwitching(false)} />}
    </Screen>
  );
}
