import { Refusal } from '@porchlight/domain';
import { useState } from 'react';
import { create } from 'zustand';
import { useClient } from '../useClient';

/** Carries the address over from Sign in. A page's parameters would put it in the URL. */
export const useTypedEmail = create(() => '');

type Step = 'email' | 'code' | 'password';

/** Email, code, new password, and then in. Someone who is invited already has their code. */
export function usePasswordReset(invited: boolean) {
  const client = useClient();
  const { account } = client.services;
  const [step, setStep] = useState<Step>('email');
  const [email, setEmail] = useState(useTypedEmail());
  const [code, setCode] = useState('');

  async function submitEmail(typed: string) {
    if (!invited) await account.requestCode(typed);
    setEmail(typed);
    setStep('code');
  }

  async function submitCode(typed: string) {
    await account.checkCode(email, typed);
    setCode(typed);
    setStep('password');
  }

  async function submitPassword(password: string) {
    try {
      await account.confirmReset({ email, code, password });
    } catch (error) {
      if (!(error instanceof Refusal && error.fields?.code)) throw error;
      // An earlier try may have used the code up and lost its reply. Then the password works.
      return client.signIn({ email, password }).catch(() => {
        throw new Error('Your code has expired. Go back and send a new one.');
      });
    }
    await client.signIn({ email, password });
  }

  return {
    step,
    email,
    submitEmail,
    submitCode,
    submitPassword,
    resend: () => account.requestCode(email),
    stepBack: () => setStep(step === 'password' ? 'code' : 'email'),
  };
}
