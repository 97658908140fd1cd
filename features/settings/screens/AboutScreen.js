import { AppMark } from '../../../components/AppMark';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import packageJson from '../../../package.json';
import { DATA_CREDITS, SOFTWARE_CREDITS } from '../credits';

function renderCredit({ name, detail }) {
  return <ListRow key={name} title={name} subtitle={detail} />;
}

export function AboutScreen({ navigation }) {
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
          <RowCard>{DATA_CREDITS.map(renderCredit)}</RowCard>
        </Section>
        <Section title="Software">
          <RowCard>
            {SOFTWARE_CREDITS.map(renderCredit)}
            <ListRow
              hasChevron
              title="Open-source licenses"
              onPress={() => navigation.navigate('Licenses')}
            />
          </RowCard>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
