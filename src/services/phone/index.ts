import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Firebase } from '../../api/firebase';
import type { Services } from '../Services';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { links } from './links';
import { network } from './network';
import { reminders } from './reminders';
import { sharing } from './sharing';

export function createPhoneServices(firebase: Firebase): Services {
  return {
    firebase,
    storage: createAsyncStorage('dealdori'),
    network,
    reminders,
    files,
    sharing,
    links,
    DatePicker,
  };
}
