import {buildAttachment} from '@test/factories/documents';

import {getSafeFileName} from './file_name';

it.each([
    [{file_name: 'فاتورة ٤٨٢١٣.pdf'}, 'فاتورة ٤٨٢١٣.pdf'],
    [{file_name: '../Order #5: 50%.pdf'}, '_Order _5_ 50_.pdf'],
    [{file_name: 'Invoice', mime: 'application/pdf'}, 'Invoice.pdf'],
    [{file_name: null, type: 'audio', mime: 'audio/mp4'}, 'audio.m4a'],
    [{file_name: '..', type: 'file', mime: 'application/octet-stream'}, 'file.bin'],
    [{file_name: `${'ب'.repeat(300)}.docx`}, `${'ب'.repeat(60)}.docx`],
])('names the file of %j', (overrides, expectedName) => {
    expect(getSafeFileName(buildAttachment(overrides))).toBe(expectedName);
});
