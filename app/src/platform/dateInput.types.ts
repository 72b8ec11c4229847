export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, so that no time zone can shift it. Empty when there is none. */
  value: string;
  onChange: (value: string) => void;
}
