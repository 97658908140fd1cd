import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingButton';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useProjectState } from '../../../contexts/useProject';
import { useStyles } from '../../../contexts/useTheme';
import { groupRequests } from '../../../lib/quotes/requestStatus';
import { formatCount } from '../../../lib/units/formatNumber';
import { getVendorName, listReplies, withCurrentNames } from '../../../store/quotes/selectors';
import { useQuoteData } from '../hooks/useQuotes';
import { RequestRow } from './RequestRow';

const CONTENT = { paddingBottom: FLOATING_BUTTON_CLEARANCE };
const GROUP_FIELDS = { scope: 'scopeCode', vendor: 'vendorId', project: 'projectId' };

function listItems(data, requests, grouping, { summaries, project }) {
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
    ...group.requests.map((request) => ({
      type: 'request',
      key: request.id,
      request,
      ...getLabels(request),
    })),
  ]);
}

function GroupHeader({ title, requestCount, comparableScopeCode }) {
  const navigation = useNavigation();
  return (
    <Row style={useStyles(createStyles).header}>
      <Fill>
        <Text variant="captionMedium" color="secondary" role="heading" numberOfLines={2}>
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
    <View>
      <RequestRow request={item.request} title={item.title} caption={item.caption} />
      <Divider />
    </View>
  );
}

/** grouping is 'scope', 'vendor' or 'project'. Overdue requests and their groups come first. */
export function RequestList({ requests, grouping }) {
  const data = useQuoteData();
  const projectState = useProjectState((state) => state);
  const items = useMemo(
    () => listItems(data, requests, grouping, projectState),
    [data, requests, grouping, projectState],
  );
  return (
    <FlashList
      key={grouping}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={CONTENT}
    />
  );
}

const createStyles = (colors) => ({
  header: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.gutter,
    backgroundColor: colors.section,
  },
});
