import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Row } from './Stack';
import { Text } from './Text';

const FILL = { flex: 1 };

/** The app's one dialog. Render it only while open. A tap outside does not close it. */
export function Dialog({ title, message, onClose, children }) {
  const styles = useStyles(createStyles);
  return (
    <Overlay onClose={onClose}>
      <View style={[StyleSheet.absoluteFill, styles.scrim]}>
        <KeyboardAvoidingView behavior="padding" style={FILL}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
            <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
              <Text variant="heading" role="heading">
                {title}
              </Text>
              {Boolean(message) && <Text color="secondary">{message}</Text>}
              {children}
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </View>
    </Overlay>
  );
}

export function DialogButtons({ confirmLabel, isDestructive, isLoading, onConfirm, onClose }) {
  return (
    <Row align="stretch">
      <Button variant="secondary" label="Cancel" style={FILL} onPress={onClose} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        style={FILL}
        onPress={onConfirm}
      />
    </Row>
  );
}

/** Asks before an irreversible action. onClose runs before onConfirm. */
export function ConfirmDialog({ title, message, onConfirm, onClose, ...buttonProps }) {
  return (
    <Dialog title={title} message={message} onClose={onClose}>
      <DialogButtons
        {...buttonProps}
        onClose={onClose}
        onConfirm={() => {
          onClose();
          onConfirm();
        }}
      />
    </Dialog>
  );
}

const createStyles = (colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.gutter,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    gap: SPACING.gutter,
    padding: 20,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    ...FLOATING_SHADOW,
  },
});
