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
import { useStyles } from '../../../contexts/useTheme';
import { SignInCard } from '../components/SignInCard';

/** Keeps the submit button below the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

export function WelcomeScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { auth } = useServices();
  const updateSettings = useUpdateSettings();

  /** Opened later to sign in, it returns to the screen that opened it. */
  function leaveWelcome() {
    updateSettings({ hasSeenWelcome: true });
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <BlueprintGrid />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.column}>
          <View style={styles.brand}>
            <AppMark />
            <Stack gap="sm">
              <Text variant="figure" color="onNavigation" role="heading">
                Tallyrod
              </Text>
              <Text color="onNavigationMuted" style={styles.tagline}>
                From plan set to priced bid,{'\n'}with or without signal.
              </Text>
            </Stack>
          </View>
          {auth.isConfigured && <SignInCard onSignedIn={leaveWelcome} />}
          <Button
            variant="onNavigation"
            label={auth.isConfigured ? 'Continue without an account' : 'Get started'}
            onPress={leaveWelcome}
          />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const createStyles = (colors) => ({
  screen: { flex: 1, backgroundColor: colors.navigation },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.lg,
  },
  column: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: 20 },
  brand: { gap: 20, paddingHorizontal: SPACING.sm, paddingBottom: 20 },
  tagline: { fontSize: 17, lineHeight: 24 },
});
