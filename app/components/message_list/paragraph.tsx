import type {ComponentProps} from 'react';

import {getTextDirection} from '@domain/text_direction';
import {useLocale} from '@i18n/locale_context';

import {Text} from '../text';

type Props = Omit<ComponentProps<typeof Text>, 'align' | 'direction'> & {text: string};

/** A message's text outside the thread, aligned by its own direction. `children` can supply a styled form of `text`. */
export function Paragraph({text, children = text, ...props}: Props) {
    const layoutDirection = useLocale().direction;
    const direction = getTextDirection(text) ?? 'ltr';
    return (
        <Text direction={direction} align={direction === layoutDirection ? 'start' : 'end'} {...props}>
            {children}
        </Text>
    );
}
