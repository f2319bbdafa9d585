import {mixed} from 'yup';

/** Accepts any object as `Data`. For a stored copy of what the server wrote, which the server has validated. */
export function createServerDataSchema<Data extends object>() {
    return mixed((value: unknown): value is Data => typeof value === 'object');
}
