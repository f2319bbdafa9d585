import {LOCALES} from '@i18n/locale';
import {buildAttachment} from '@test/factories/documents';

import {formatFileSize, getFrameSize} from './attachment_display';

it.each([
    [1, '1 KB'],
    [188_416, '184 KB'],
    [2_621_440, '2.5 MB'],
    [26_214_400, '25 MB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
    expect(formatFileSize(sizeBytes, LOCALES.en)).toBe(expectedText);
});

it.each([
    ['landscape photo', 800, 600, {width: 224, height: 168}],
    ['portrait photo', 600, 800, {width: 210, height: 280}],
    ['panorama', 8000, 500, {width: 224, height: 112}],
    ['long screenshot', 500, 8000, {width: 160, height: 280}],
    ['picture of unknown size', null, null, {width: 224, height: 168}],
])('frames a %s', (name, width, height, expectedSize) => {
    expect(getFrameSize(buildAttachment({width, height}))).toEqual(expectedSize);
});
