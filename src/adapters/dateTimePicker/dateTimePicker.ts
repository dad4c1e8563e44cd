/** Opens when it is mounted; unmount it in `onClose`. */
export interface DateTimePickerProps {
  /** Selects the format of every value: "YYYY-MM-DD" for `date`, 24-hour "HH:mm" for `time`. */
  mode: 'date' | 'time';
  title: string;
  initialValue: string;
  /** Called before `onClose` if the user confirms a value. */
  onConfirm: (value: string) => void;
  onClose: () => void;
}

export const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' } as const;
