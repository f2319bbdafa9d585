/** Waits for every task, so that one failure stops no other, and then rejects if any has failed. */
export async function runIndependently(tasks: readonly Promise<unknown>[]): Promise<void> {
    const results = await Promise.allSettled(tasks);
    const errors = results.flatMap((result): unknown[] => (result.status === 'rejected' ? [result.reason] : []));
    if (errors.length > 0) {
        throw new AggregateError(errors, `${errors.length} of ${tasks.length} tasks failed: ${errors.join('; ')}`);
    }
}
