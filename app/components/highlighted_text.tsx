import type {ComponentProps, ReactNode} from 'react';

import {findMatchRanges} from '@domain/search_text';
import {getTextDirection} from '@domain/text_direction';
import {createStylesHook} from '@theme/theme_context';

import {Text, TextSpan} from './text';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & {text: string; query: string};

const useStyles = createStylesHook(({colors}) => ({match: {backgroundColor: colors.primaryTint}}));

/** Shows `text`, by default on one line and in its own direction, and marks the words that `query` matches. */
export function HighlightedText({text, query, ...textProps}: Props) {
    const styles = useStyles();
    const runs: ReactNode[] = [];
    let offset = 0;
    for (const {start, end} of query === '' ? [] : findMatchRanges(text, query)) {
        runs.push(
            text.slice(offset, start),
            <TextSpan key={start} testID='search.match' weight='semibold' color='link' style={styles.match}>
                {text.slice(start, end)}
            </TextSpan>,
        );
        offset = end;
    }
    return (
        <Text direction={getTextDirection(text) ?? 'ltr'} numberOfLines={1} {...textProps}>
            {runs}
            {text.slice(offset)}
        </Text>
    );
}
