import { waitFor } from '@testing-library/react-native';
import { tap } from '../support/app';

/** Taps a button that opens the dialer or WhatsApp, and stays there. */
export async function leaveBy(phone, button) {
  const before = phone.openedLinks.length;
  await tap(button);
  await waitFor(() => expect(phone.openedLinks).toHaveLength(before + 1));
}

export async function leaveAndReturnBy(phone, button) {
  await leaveBy(phone, button);
  phone.comeBack();
}
