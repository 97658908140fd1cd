import { Children } from 'react';
import { View } from 'react-native';
import { Row } from './Stack';

const ROW = { flexWrap: 'wrap' };
const ITEM = { flexGrow: 1 };

/** Buttons that share a row in proportion to their labels, and stack when those do not fit. */
export function ButtonRow({ children }) {
  return (
    <Row style={ROW}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={ITEM}>
          {button}
        </View>
      ))}
    </Row>
  );
}
