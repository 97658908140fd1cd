import { TextField } from '../../../components/TextField';

/** A field for an address, a name or a secret, which the keyboard must not correct or remember. */
export function VerbatimField(props) {
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      {...props}
    />
  );
}
