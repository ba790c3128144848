import { doc } from 'firebase/firestore';
import { WEB_FORM_ID, type WebForm } from '../../domain/webForm/webForm';
import { recordsIn, watchOne, type Backend } from './records';

/** Null until an Admin has made the form. */
export function watchWebForm(backend: Backend) {
  return watchOne(doc(recordsIn<WebForm>(backend, 'webForms'), WEB_FORM_ID));
}
