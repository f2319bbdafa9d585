import {isolateText} from '@utils/isolate_text';

import type {Locale} from './locale';

/** `Dar Home · Open`. Skips empty parts, and keeps each part in its own direction. */
export function joinDetails(parts: readonly (string | null | undefined)[], {direction}: Locale): string {
    return parts.flatMap((part) => (part ? [isolateText(part, direction)] : [])).join(' · ');
}
