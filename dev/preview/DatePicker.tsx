import dayjs from 'dayjs';
import { createPortal } from 'react-dom';
import type { DatePickerProps } from '../../src/services/Services';

const INPUTS = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  time: { type: 'time', format: 'HH:mm' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

/** The browser's own date input, in place of the phone's picker. */
export function DatePicker({ title, mode, initial, onPick, onCancel }: DatePickerProps) {
  const { type, format } = INPUTS[mode];
  function pick(form: FormData) {
    const day = mode === 'time' ? dayjs(initial).format('YYYY-MM-DDT') : '';
    onPick(dayjs(`${day}${form.get('picked')}`).toDate());
  }

  return createPortal(
    <dialog ref={dialog => dialog?.showModal()} onCancel={onCancel}>
      <form action={pick}>
        <p>{title}</p>
        <input
          name="picked"
          aria-label="Picked date"
          required
          type={type}
          defaultValue={dayjs(initial).format(format)}
        />
        <p>
          <button type="button" onClick={onCancel}>
            Cancel
          </button>{' '}
          <button>OK</button>
        </p>
      </form>
    </dialog>,
    document.body,
  );
}
