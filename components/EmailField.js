import { TextField } from './TextField';

export function EmailField(props) {
  return (
    <TextField
      label="Email"
      placeholder="name@company.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
