import { useState } from 'react';
import { z } from 'zod';
import type { Account } from '../../../domain/account/calls';
import { codeSchema } from '../../../domain/account/credentials';
import { confirmWithCode, confirmWithPassword } from '../../api/auth';
import { useServices } from '../../context/services';
import { useAction } from '../../hooks/useAction';
import { useRequestCode } from '../../hooks/useRequestCode';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export type Identity = Pick<Account, 'email' | 'hasPassword'>;

/** Has the signed-in user show who they are, by password or emailed code. `IdentityFields` draws it. */
export function useIdentityCheck({ email, hasPassword }: Identity) {
  const { firebase } = useServices();
  const requestCode = useRequestCode();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [acceptedCode, setAcceptedCode] = useState<string>();
  const usesCode = isCodeSent || !hasPassword;

  const { control, trigger, getValues, reset } = useSchemaForm(
    z.object({ secret: usesCode ? codeSchema : z.string().min(1) }),
    { secret: '' },
  );
  const sendCode = useAction(async () => {
    await requestCode(email);
    reset();
    setIsCodeSent(true);
  });

  /** False if the field is not filled in properly. Rejects if the server refuses it. */
  async function confirm(): Promise<boolean> {
    if (!(await trigger('secret', { shouldFocus: true }))) return false;
    const secret = getValues('secret');
    if (!usesCode) await confirmWithPassword(firebase, email, secret);
    // A code works once, so a retry of the work that it guards does not send it again.
    else if (secret !== acceptedCode) {
      await confirmWithCode(firebase, secret);
      setAcceptedCode(secret);
    }
    return true;
  }

  return { email, control, usesCode, isCodeSent, sendCode, confirm };
}

export type IdentityCheck = ReturnType<typeof useIdentityCheck>;
