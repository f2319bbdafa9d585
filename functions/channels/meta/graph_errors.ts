import type {ErrorCode} from '@domain/errors';

type GraphError = {code: number; error_subcode?: number};

type ErrorRule = {reason: ErrorCode; codes: number[]; subcodes?: number[]};

const ERROR_RULES: ErrorRule[] = [
    {reason: 'reply_window_closed', codes: [131047], subcodes: [2018278, 2534022, 2018065]},
    {
        reason: 'customer_unreachable',
        codes: [551, 130472, 130497, 131021, 131026, 131030, 131049, 131050, 131062],
        subcodes: [1545041, 2018001, 2018108, 2534014],
    },
    {
        reason: 'channel_rate_limited',
        codes: [4, 17, 32, 613, 80001, 80002, 80006, 80007, 130429, 131048, 131056, 131064],
    },
    {
        reason: 'channel_unauthorized',
        codes: [0, 3, 10, 102, 190, 200, 230, 368, 36103, 131005, 131031, 131042, 131045],
        subcodes: [2534013, 2534029],
    },
    // Another app controls the thread. Its code is 10, although the channel's token is valid.
    {reason: 'channel_refused', codes: [], subcodes: [2018300]},
    {reason: 'template_refused', codes: [132000, 132001, 132005, 132007, 132008, 132012, 132015, 132016]},
    {reason: 'attachment_too_large', codes: [], subcodes: [2018109]},
    {reason: 'attachment_type_refused', codes: [131051, 131053], subcodes: [2018047]},
    {reason: 'upload_failed', codes: [], subcodes: [2018008, 2018294]},
];

/** Returns null for an error with no specific reason. A subcode is more specific than its code. */
export function findFailureReason({code, error_subcode: subcode}: GraphError): ErrorCode | null {
    const rule =
        ERROR_RULES.find(({subcodes}) => subcode !== undefined && subcodes?.includes(subcode)) ??
        ERROR_RULES.find(({codes}) => codes.includes(code));
    return rule?.reason ?? null;
}
