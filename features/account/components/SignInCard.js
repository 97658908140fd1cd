import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmailField } from '../../../components/EmailField';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { useTextForm } from '../../../components/useTextForm';
import { RADIUS } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { parseNewPassword, parsePassword, parseSignInCode } from '../../../lib/quotes/formParsers';
import { parseEmail } from '../../../lib/quotes/parseEmail';
import { PasswordField } from './PasswordField';

const CARD = { padding: 20, paddingBottom: 8, borderRadius: RADIUS.sheet };
const LINKS = { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 0 };
/** The link shares the password's label row. Its slop completes a 44 pt target. */
const FORGOT_LINK = { position: 'absolute', top: -8, right: 0, paddingTop: 8, paddingBottom: 4 };
const FORGOT_HIT_SLOP = { top: 10, bottom: 4 };

const MODES = {
  signIn: { submitLabel: 'Sign in', parsers: { email: parseEmail, password: parsePassword } },
  createAccount: {
    title: 'Create an account',
    message: 'It syncs your vendors and quotes. Plans and estimates stay on this phone.',
    submitLabel: 'Create account',
    parsers: { email: parseEmail, password: parseNewPassword },
  },
  requestCode: {
    title: 'Sign in with a code',
    message: 'We’ll email you a 6-digit code.',
    submitLabel: 'Send code',
    parsers: { email: parseEmail },
  },
  enterCode: {
    title: 'Check your email',
    submitLabel: 'Sign in',
    parsers: { email: parseEmail, code: parseSignInCode },
  },
  resetPassword: {
    title: 'Reset your password',
    message: 'We’ll email you a link to choose a new one.',
    submitLabel: 'Send reset link',
    parsers: { email: parseEmail },
  },
};

export function SignInCard({ onSignedIn }) {
  const { auth } = useServices();
  const form = useTextForm({ email: '', password: '', code: '' });
  const passwordRef = useRef(null);
  const [mode, setMode] = useState('signIn');
  const [notice, setNotice] = useState(null);
  const { title, message, submitLabel, parsers } = MODES[mode];
  const isNewAccount = mode === 'createAccount';

  function showMode(nextMode, nextNotice = null) {
    setMode(nextMode);
    setNotice(nextNotice);
    form.showErrors({});
  }

  async function requestCode({ email }) {
    await auth.requestSignInCode(email);
    form.setText('code', '');
    showMode(
      'enterCode',
      `If ${email} has an account, a code is on its way. It works for 10 minutes.`,
    );
  }

  const actions = {
    signIn: ({ email, password }) => auth.signIn(email, password).then(onSignedIn),
    createAccount: ({ email, password }) => auth.createAccount(email, password).then(onSignedIn),
    enterCode: ({ email, code }) => auth.signInWithCode(email, code).then(onSignedIn),
    requestCode,
    async resetPassword({ email }) {
      await auth.sendPasswordReset(email);
      showMode('signIn', `If ${email} has an account, a reset link is on its way.`);
    },
  };
  const submitForm = () => form.submit(parsers, actions[mode]);
  const renderLink = (label, onPress) => (
    <Button variant="link" label={label} isDisabled={form.isSubmitting} onPress={onPress} />
  );

  return (
    <Card style={CARD}>
      {title && (
        <Stack gap="xs">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {message && (
            <Text variant="caption" color="secondary">
              {message}
            </Text>
          )}
        </Stack>
      )}
      {notice && <Banner isInset message={notice} />}
      {parsers.code ? (
        <TextField
          autoFocus
          label="6-digit code"
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={submitForm}
          {...form.getFieldProps('code')}
        />
      ) : (
        <EmailField
          autoComplete="email"
          returnKeyType={parsers.password ? 'next' : 'go'}
          onSubmitEditing={() => (parsers.password ? passwordRef.current.focus() : submitForm())}
          {...form.getFieldProps('email')}
        />
      )}
      {parsers.password && (
        <View>
          <PasswordField
            ref={passwordRef}
            autoComplete={isNewAccount ? 'new-password' : 'current-password'}
            hint={isNewAccount ? 'At least 8 characters' : undefined}
            returnKeyType="go"
            onSubmitEditing={submitForm}
            {...form.getFieldProps('password')}
          />
          {mode === 'signIn' && (
            <Touchable
              aria-label="Forgot password?"
              hitSlop={FORGOT_HIT_SLOP}
              style={FORGOT_LINK}
              isDisabled={form.isSubmitting}
              onPress={() => showMode('resetPassword')}
            >
              <Text variant="captionMedium" color="accent">
                Forgot password?
              </Text>
            </Touchable>
          )}
        </View>
      )}
      {form.formError && <Banner isInset tone="danger" message={form.formError} />}
      <View>
        <Button label={submitLabel} isLoading={form.isSubmitting} onPress={submitForm} />
        {mode === 'signIn' ? (
          <Row style={LINKS}>
            {renderLink('Email me a code', () => showMode('requestCode'))}
            {renderLink('Create account', () => showMode('createAccount'))}
          </Row>
        ) : (
          <Row style={LINKS}>
            {renderLink('Back to sign in', () => showMode('signIn'))}
            {mode === 'enterCode' &&
              renderLink('Send a new code', () =>
                form.submit(MODES.requestCode.parsers, requestCode),
              )}
          </Row>
        )}
      </View>
    </Card>
  );
}
