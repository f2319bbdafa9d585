/** Resamples `levels` to `barCount` values, each the peak of its span, rounded to keep a stored waveform short. */
export function resampleLevels(levels: readonly number[], barCount: number): number[] {
    return Array.from({length: barCount}, (_, barIndex) => {
        const start = Math.floor((barIndex * levels.length) / barCount);
        const end = Math.max(start + 1, Math.floor(((barIndex + 1) * levels.length) / barCount));
        return Math.round(Math.max(0, ...levels.slice(start, end)) * 100) / 100;
    });
}
