import { waitFor } from '@testing-library/react-native';
import { openTab, tap } from '../support/app';

export async function openFromLeads(item) {
  await openTab('Leads');
  await tap('More');
  await tap(item);
}

export const openImport = () => openFromLeads(/^Import/);

export async function pickFile(phone, content, name = 'leads.csv') {
  await openImport();
  phone.offerFile(name, content);
  await tap('Choose a file');
}

/** The file that the share sheet was given. */
export async function sharedFile(phone) {
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  const [file] = phone.shared;
  return { ...file, bytes: Buffer.from(file.bytes) };
}
