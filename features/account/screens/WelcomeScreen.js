import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppMark } from '../../../components/AppMark';
import { BlueprintGrid } from '../../../components/BlueprintGrid';
import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useUpdateSettings } from '../../../contexts/useSettings';
import { useIsShortLayout, useIsTallLayout, useStyles } from '../../../contexts/useTheme';
import { SignInCard } from '../components/SignInCard';

/** Keeps the submit button below the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

const COLUMN_WIDTH = 440;

function Brand({ isCompact }) {
  const styles = useStyles(createStyles);
  return (
    <View style={isCompact ? styles.compactBrand : styles.brand}>
      <AppMark />
      <Stack gap={isCompact ? 'xs' : 'sm'} style={styles.brandText}>
        <Text variant={isCompact ? 'title' : 'figure'} color="onNavigation" role="heading">
          Tallyrod
        </Text>
        <Text color="onNavigationMuted" style={!isCompact && styles.tagline}>
          From plan set to priced bid,{'\n'}with or without signal.
        </Text>
      </Stack>
    </View>
  );
}

export function WelcomeScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isTallLayout = useIsTallLayout();
  const isShortLayout = useIsShortLayout();
  const { auth } = useServices();
  const updateSettings = useUpdateSettings();

  /** Opened later to sign in, it returns to the screen that opened it. */
  function leaveWelcome() {
    updateSettings({ hasSeenWelcome: true });
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  }

  const continueButton = (
    <Button
      variant="onNavigation"
      label={auth.isConfigured ? 'Continue without an account' : 'Get started'}
      onPress={leaveWelcome}
    />
  );

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        },
      ]}
    >
      <StatusBar style="light" />
      <BlueprintGrid />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={isShortLayout ? styles.twoColumns : styles.oneColumn}>
          <View style={isShortLayout && styles.column}>
            <Brand isCompact={!isShortLayout && !isTallLayout} />
            {isShortLayout && continueButton}
          </View>
          {auth.isConfigured && (
            <View style={isShortLayout && styles.column}>
              <SignInCard onSignedIn={leaveWelcome} />
            </View>
          )}
          {!isShortLayout && continueButton}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const createStyles = (colors) => ({
  screen: { flex: 1, backgroundColor: colors.navigation },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.gutter },
  oneColumn: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', gap: 20 },
  twoColumns: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
  },
  column: { flex: 1, maxWidth: COLUMN_WIDTH, gap: 20 },
  brand: { gap: 20, paddingHorizontal: SPACING.sm, paddingBottom: 20 },
  compactBrand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gutter },
  brandText: { flexShrink: 1 },
  tagline: { fontSize: 17, lineHeight: 24 },
});
