import {Paragraph} from '@components/message_list/paragraph';
import {TextSpan} from '@components/text';
import {fillTemplate} from '@domain/template_variables';
import type {ColorName} from '@theme/themes';
import type {FontSize} from '@theme/typography';

type Props = {body: string; variables: string[]; size: FontSize; color: ColorName; maxLineCount?: number};

/** `split` returns the captured variables at the odd indexes. */
const VARIABLE_SEPARATOR = /(\{\{\d+\}\})/;

/** A template's text with its variables, filled or not, highlighted. */
export function TemplateBody({body, variables, size, color, maxLineCount}: Props) {
    return (
        <Paragraph text={body} size={size} color={color} numberOfLines={maxLineCount}>
            {body.split(VARIABLE_SEPARATOR).map((part, index) =>
                index % 2 === 0 ? (
                    part
                ) : (
                    <TextSpan key={index} weight='semibold' color='link'>
                        {fillTemplate(part, variables)}
                    </TextSpan>
                ),
            )}
        </Paragraph>
    );
}
