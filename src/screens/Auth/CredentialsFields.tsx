import type { UseFormReturn } from 'react-hook-form';

import { FormPasswordField } from '@/components/ui/FormPasswordField';
import { FormTextField } from '@/components/ui/FormTextField';
import type { Credentials } from '@/store/api/generated';

interface CredentialsFieldsProps {
  form: UseFormReturn<Credentials>;
  isNewPassword?: boolean;
  onSubmit: () => void;
}

export function CredentialsFields({ form, isNewPassword, onSubmit }: CredentialsFieldsProps) {
  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={isNewPassword ? 'Choose a password' : 'Password'}
        hint={isNewPassword ? 'At least 8 characters' : undefined}
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
