import {Text, TextSpan} from '@components/text';
import {fillTemplate} from '@domain/template_variables';
import {getTextDirection} from '@domain/text_direction';
import {useLocale} from '@i18n/locale_context';
import type {ColorName} from '@theme/themes';
import type {FontSize} from '@theme/typography';

type Props = {body: string; variables: string[]; size: FontSize; color: ColorName; maxLineCount?: number};

/** `split` returns the captured variables at the odd indexes. */
const VARIABLE_SEPARATOR = /(\{\{\d+\}\})/;

/** A template's text with its variables, filled or not, highlighted. */
export function TemplateBody({body, variables, size, color, maxLineCount}: Props) {
    const locale = useLocale();
    const direction = getTextDirection(body) ?? locale.direction;
    return (
        <Text
            size={size}
            color={color}
            direction={direction}
            align={direction === locale.direction ? 'start' : 'end'}
            numberOfLines={maxLineCount}
        >
            {body.split(VARIABLE_SEPARATOR).map((part, index) =>
                index % 2 === 0 ? (
                    part
                ) : (
                    <TextSpan key={index} weight='semibold' color='link'>
                        {fillTemplate(part, variables)}
                    </TextSpan>
                ),
            )}
        </Text>
    );
}
