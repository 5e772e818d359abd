import { generatedApi } from '../api/generated';

export const {
  useCreateAccountMutation,
  useCreateAuthSessionMutation,
  useResetPasswordMutation,
  useSendVerificationCodeMutation,
} = generatedApi;
