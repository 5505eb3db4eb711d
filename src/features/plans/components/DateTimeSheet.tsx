import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { Button, Sheet, useSheet } from '../../../components/ui';
import { DayPicker } from './DayPicker';
import { TimePicker } from './TimePicker';

export type DateTimeSheetProps = {
  title: string;
  timestampMs: number;
  /** Any time on the first day that can be chosen. */
  minDateMs: number;
  /** Runs on every change, so that dismissing the sheet loses nothing. */
  onSelect: (timestampMs: number) => void;
  onClose: () => void;
};

export function DateTimeSheet({ title, timestampMs, minDateMs, onSelect, onClose }: DateTimeSheetProps) {
  const sheet = useSheet(onClose);
  const selectDay = (dayMs: number) =>
    onSelect(addDays(timestampMs, differenceInCalendarDays(dayMs, timestampMs)).getTime());

  return (
    <Sheet controller={sheet} title={title}>
      <TimePicker timestampMs={timestampMs} onSelect={onSelect} />
      <DayPicker selectedMs={timestampMs} minDateMs={minDateMs} onSelect={selectDay} />
      <Button label="Done" onPress={sheet.close} />
    </Sheet>
  );
}
