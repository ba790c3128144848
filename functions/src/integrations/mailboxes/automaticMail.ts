interface Header {
  name?: string | null;
  value?: string | null;
}

/** By header, the values that mark a mail as a program's. The first is RFC 3834's, and the others are older. */
const MARKS = new Map([
  ['auto-submitted', /^\s*auto-/i],
  ['precedence', /^\s*(auto_reply|bulk|junk)/i],
  ['x-autoreply', /./],
  ['x-autorespond', /./],
]);

export const AUTOMATIC_HEADERS = [...MARKS.keys()];

/** For responders that set no header. Only a subject's start counts, so a person's "Re: Out of office" does not. */
const AUTOMATIC_SUBJECT =
  /^\s*(automatic reply|auto[- ]?(reply|response)|out of (the )?office( auto[- ]?reply)?|स्वचालित (उत्तर|जवाब))\s*(:|$)/i;

export function isAutomaticMail(subject: string, headers: readonly Header[]): boolean {
  const isMark = ({ name, value }: Header) =>
    MARKS.get(name?.toLowerCase() ?? '')?.test(value ?? '');
  return headers.some(isMark) || AUTOMATIC_SUBJECT.test(subject);
}
