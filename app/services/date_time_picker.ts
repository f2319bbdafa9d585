import type {Workspace} from '@domain/workspace';

/** Times are epoch milliseconds, shown in the device's time zone. */
export type DateTimePickerProps = {
    time: number;
    /** Not enforced: Android's time dialog has no minimum. */
    minimumTime: number;
    weekStartDay: Workspace['week_start_day'];
    onChange: (time: number) => void;
};
