import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import type { Firebase } from '../../api/firebase';
import type { Services } from '../Services';
import { background } from './background';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { links } from './links';
import { network } from './network';
import { PhoneReminders } from './reminders';
import { sharing } from './sharing';

export function createPhoneServices(firebase: Firebase): Services {
  const storage = createAsyncStorage('dealdori');
  return {
    firebase,
    storage,
    network,
    background,
    reminders: new PhoneReminders(storage),
    files,
    sharing,
    links,
    clipboard: { read: () => Clipboard.getString() },
    DatePicker,
  };
}
