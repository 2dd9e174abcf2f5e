import { expect, test } from 'vitest';
import { buildRequest } from '~/test/support/translate-request';
import { translateWithStub } from './pipeline-support';

test('a unit that the model replaced is restored', async () => {
    const { result } = await translateWithStub(buildRequest('Loop 3km.', 'nl'), ({ text }) =>
        text.replace('Loop', 'Walk').replace('km', ' miles'),
    );

    expect(result).toBe('Walk 3 kilometers.');
});

test.each([
    ['a unit that is translated', 'nl', 'Het is tien kilometer.', "It's ten kilometres."],
    ['a unit without a quantity', 'en', "It's miles away.", 'Het is kilometers ver.'],
    ['a text with both units', 'en', 'It is 5 miles or 8 km.', 'Het is 5 mijl of 8 km.'],
] as const)('%s takes one pass of the model', async (_, source, text, output) => {
    const { inputs } = await translateWithStub(buildRequest(text, source), () => output);

    expect(inputs).toHaveLength(1);
});
