import type { TranslateRequest, TranslateResponse } from '~/modules/api/schemas/translate';
import { getOtherLanguage, type Language } from '~/modules/language';

export function buildRequest(text: string, source: Language = 'en'): TranslateRequest {
    return { text, source, target: getOtherLanguage(source) };
}

export function postTranslate(baseUrl: string, request: TranslateRequest, accept = '*/*', signal?: AbortSignal): Promise<Response> {
    const headers = { 'content-type': 'application/json', accept };
    return fetch(`${baseUrl}/translate`, { method: 'POST', headers, body: JSON.stringify(request), signal });
}

export async function fetchTranslation(baseUrl: string, request: TranslateRequest): Promise<TranslateResponse> {
    const response = await postTranslate(baseUrl, request);
    if (!response.ok) {
        throw new Error(`POST ${baseUrl}/translate returned ${response.status}: ${await response.text()}`);
    }
    return response.json();
}

/** Returns `count` different English sentences as one paragraph. */
export function buildLongText(count: number): string {
    return Array.from({ length: count }, (_, index) => `The ferry carried ${index + 20} passengers across the wide river.`).join(' ');
}
