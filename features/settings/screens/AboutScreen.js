import { AppMark } from '../../../components/AppMark';
import { Card, RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Fill, Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import packageJson from '../../../package.json';
import { DATA_CREDITS, SOFTWARE_LICENSES } from '../credits';

export function AboutScreen() {
  return (
    <Screen title="About">
      <ScrollBody>
        <Row gap="gutter">
          <AppMark />
          <Fill>
            <Text variant="title">Tallyrod</Text>
            <Text color="secondary">Version {packageJson.version}</Text>
          </Fill>
        </Row>
        <Text color="secondary">
          Review scales, geometry, alignment, scope and prices before you rely on a result.
        </Text>
        <Section title="Data credits">
          <RowCard>
            {DATA_CREDITS.map(({ name, detail }) => (
              <ListRow key={name} title={name} subtitle={detail} />
            ))}
          </RowCard>
        </Section>
        <Section title="Open-source licenses">
          <Card>
            {SOFTWARE_LICENSES.map(({ license, names }) => (
              <Stack key={license} gap="xs">
                <Text>{license}</Text>
                <Text variant="caption" color="muted">
                  {names}
                </Text>
              </Stack>
            ))}
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
