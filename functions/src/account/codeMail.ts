import { CODE_MINUTES } from '../../../domain/account/credentials';
import type { Language } from '../../../domain/model/member';
import type { Mail } from '../mail/mailer';

export const CODE_MAIL: Record<Language, (code: string) => Pick<Mail, 'subject' | 'text'>> = {
  en: code => ({
    subject: `${code} is your DealDori code`,
    text: [
      `Enter ${code} in the DealDori app. It works once, for ${CODE_MINUTES} minutes.`,
      'Never give this code to anyone: it opens your account. If you did not ask for it, ignore this mail.',
    ].join('\n\n'),
  }),
  hi: code => ({
    subject: `${code} आपका DealDori कोड है`,
    text: [
      `DealDori ऐप में ${code} डालें। यह कोड ${CODE_MINUTES} मिनट तक, एक ही बार चलेगा।`,
      'यह कोड किसी को न बताएँ, इससे आपका खाता खुलता है। अगर आपने कोड नहीं माँगा था, तो इस मेल को अनदेखा करें।',
    ].join('\n\n'),
  }),
};
