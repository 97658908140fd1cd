import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Fill, Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';

const FILL = { flex: 1 };

/** One report with its share buttons. onExport receives 'PDF' or 'CSV'. badge is Badge's props. */
export function ReportCard({ title, description, badge, isMain, onExport, children }) {
  return (
    <Card>
      <Stack gap="xs">
        <Row>
          <Fill>
            <Text variant="heading" role="heading">
              {title}
            </Text>
          </Fill>
          <Badge {...badge} />
        </Row>
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      </Stack>
      {children}
      <Row align="stretch">
        {['PDF', 'CSV'].map((format) => (
          <Button
            key={format}
            variant={isMain && format === 'PDF' ? 'primary' : 'secondary'}
            icon="share-outline"
            label={format}
            aria-label={`Share ${title.toLowerCase()} as ${format}`}
            style={FILL}
            onPress={() => onExport(format)}
          />
        ))}
      </Row>
    </Card>
  );
}
