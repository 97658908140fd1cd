import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Button } from '../../../components/Button';
import { CardList, CardListRow } from '../../../components/CardList';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useFocusedProject } from '../../../contexts/useFocusedProject';
import { useProjectState } from '../../../contexts/useProject';
import { collectUsedReplyIds } from '../../../lib/quotes/compareQuotes';
import { groupRequests } from '../../../lib/quotes/requestStatus';
import { formatCount } from '../../../lib/units/formatNumber';
import { listLineItems } from '../../../store/estimate/selectors';
import {
  getEstimateUsage,
  getVendorName,
  listReplies,
  withCurrentNames,
} from '../../../store/quotes/selectors';
import { useQuoteData } from '../hooks/useQuotes';
import { RequestRow } from './RequestRow';

const CONTENT = { paddingTop: 0 };
const HEADER = { minHeight: TOUCH_TARGET, marginTop: SPACING.sm };
const GROUP_FIELDS = { scope: 'scopeCode', vendor: 'vendorId', project: 'projectId' };

function listItems(data, requests, grouping, { summaries, project }) {
  const usedReplyIds = collectUsedReplyIds(project ? listLineItems(project) : []);
  function getLabels(request) {
    const vendorName = getVendorName(data, request);
    const { projectName, scopeName } = withCurrentNames(request, summaries, project);
    if (grouping === 'scope') return { groupTitle: scopeName, title: vendorName };
    if (grouping === 'vendor') return { groupTitle: vendorName, title: scopeName };
    return { groupTitle: projectName, title: vendorName, caption: scopeName };
  }
  return groupRequests(requests, (request) => request[GROUP_FIELDS[grouping]]).flatMap((group) => [
    {
      type: 'header',
      key: `header ${group.key}`,
      title: getLabels(group.requests[0]).groupTitle,
      requestCount: group.requests.length,
      comparableScopeCode:
        grouping === 'scope' && group.requests.some(({ id }) => listReplies(data, id).length > 0)
          ? group.key
          : null,
    },
    ...group.requests.map((request, index) => ({
      type: 'request',
      key: request.id,
      request,
      isFirst: index === 0,
      isLast: index === group.requests.length - 1,
      usage: getEstimateUsage(data, request, usedReplyIds),
      ...getLabels(request),
    })),
  ]);
}

function GroupHeader({ title, requestCount, comparableScopeCode }) {
  const navigation = useNavigation();
  return (
    <Row style={HEADER}>
      <Fill>
        <Text variant="bodyMedium" role="heading" numberOfLines={2}>
          {title}
        </Text>
      </Fill>
      {comparableScopeCode ? (
        <Button
          variant="link"
          label="Compare"
          aria-label={`Compare ${title}`}
          onPress={() => navigation.navigate('CompareQuotes', { scopeCode: comparableScopeCode })}
        />
      ) : (
        <Text variant="caption" color="muted">
          {formatCount(requestCount, 'request')}
        </Text>
      )}
    </Row>
  );
}

function renderItem({ item }) {
  if (item.type === 'header')
    return (
      <GroupHeader
        title={item.title}
        requestCount={item.requestCount}
        comparableScopeCode={item.comparableScopeCode}
      />
    );
  return (
    <CardListRow isFirst={item.isFirst} isLast={item.isLast}>
      <RequestRow
        request={item.request}
        title={item.title}
        caption={item.caption}
        usage={item.usage}
      />
    </CardListRow>
  );
}

/** grouping is 'scope', 'vendor' or 'project'. Overdue requests and their groups come first. */
export function RequestList({ requests, grouping }) {
  const data = useQuoteData();
  const summaries = useProjectState((state) => state.summaries);
  const project = useFocusedProject();
  const items = useMemo(
    () => listItems(data, requests, grouping, { summaries, project }),
    [data, requests, grouping, summaries, project],
  );
  return (
    <CardList
      key={grouping}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={CONTENT}
    />
  );
}
