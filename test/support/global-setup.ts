import type { TestProject } from 'vitest/node';
import { servePreview } from './preview-server';

export default async function providePreview(project: TestProject) {
    const preview = await servePreview();
    project.provide('previewUrl', preview.url);
    return preview.close;
}
