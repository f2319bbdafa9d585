/** A refusal that the admin can correct. The command prints `message` without a stack trace. */
export class AdminError extends Error {
    override readonly name = 'AdminError';
}
