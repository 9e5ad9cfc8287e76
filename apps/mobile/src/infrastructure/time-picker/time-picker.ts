export interface TimePickerProps {
  /** The accessible name. */
  label: string;
  /** As `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
}
