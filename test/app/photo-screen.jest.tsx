import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { getJobs, openCamera } from '~/test/support/capture-photo';
import { advanceTime, renderApp } from '~/test/support/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function layOutPhoto() {
    const photo = screen.getByLabelText('Your photo, with the recognized text marked');
    fireEvent(photo, 'layout', { nativeEvent: { layout: { width: 400, height: 300 } } });
    await advanceTime(0);
    return photo;
}

async function openPhoto(...texts: string[]) {
    const app = await openCamera();
    await app.capturePhoto(...texts);
    return app;
}

async function openDocument(...texts: string[]) {
    const app = await openCamera();
    await app.pressControl('Document', 'radio');
    await app.capturePhoto(...texts);
    return app;
}

describe('Image mode', () => {
    test('tapping a translation highlights its mark', async () => {
        const { user } = await openPhoto('Ingang', 'Uitgang');
        await layOutPhoto();
        await user.press(screen.getByText('[en] Uitgang'));
        expect(screen.getByTestId('selected-mark-2')).toBeTruthy();
    });

    test('tapping a mark highlights its translation', async () => {
        await openPhoto('Ingang', 'Uitgang');
        fireEvent(await layOutPhoto(), 'responderRelease', { nativeEvent: { locationX: 200, locationY: 250 } });
        expect(screen.getByRole('button', { name: /\[en\] Uitgang/, expanded: true })).toBeTruthy();
    });

    test('a price does not break after its currency symbol', async () => {
        await openPhoto('Soep € 6,25');
        expect(screen.getByText('[en] Soep €\u00a06,25', { normalizer: text => text })).toBeTruthy();
    });

    test('corrected text is translated again', async () => {
        const { pressControl } = await openPhoto('lngang');
        await pressControl('Correct text');
        fireEvent.changeText(screen.getByLabelText('Recognized text'), 'Ingang');
        await pressControl('Translate again');
        expect(screen.getByText('[en] Ingang')).toBeTruthy();
    });

    test('closing a changed correction asks first', async () => {
        const { pressControl } = await openPhoto('lngang');
        await pressControl('Correct text');
        fireEvent.changeText(screen.getByLabelText('Recognized text'), 'Ingang');
        await pressControl('Close');
        expect(screen.getByText('Discard your correction?')).toBeTruthy();
    });

    test('the direction can be changed', async () => {
        const { pressControl } = await openPhoto('Hotel');
        await pressControl(/^Swap/);
        expect(screen.getByText('[nl] Hotel')).toBeTruthy();
    });
});

describe('Document mode', () => {
    test('shows the original only on request', async () => {
        const { pressControl } = await openDocument('Uw pakket is er.');
        expect(screen.queryByText('Uw pakket is er.')).toBeNull();
        await pressControl('With original', 'radio');
        expect(screen.getByText('Uw pakket is er.')).toBeTruthy();
    });

    test('copies the translation with its paragraph breaks', async () => {
        const { pressControl } = await openDocument('Beste klant,', 'Uw pakket is er.');
        await pressControl('Copy');
        expect(setStringAsync).toHaveBeenLastCalledWith('[en] Beste klant,\n\n[en] Uw pakket is er.');
    });

    test('takes a further page', async () => {
        const { pressControl, capturePhoto } = await openDocument('Dit is blad een.');
        await pressControl('Add page');
        await capturePhoto('Dit is blad twee.');
        expect(screen.getAllByText(/^\[en\] Dit is blad/)).toHaveLength(2);
    });

    test('recognized markup stays text in the PDF', async () => {
        const { pressControl, services } = await openDocument('Dit is <b>niet</b> vet & groot');
        await pressControl('With original', 'radio');
        await pressControl('Share PDF');
        const [{ html }] = services.sharing.sharedPdfs;
        expect(html.match(/Dit is &lt;b&gt;niet&lt;\/b&gt; vet &amp; groot/g)).toHaveLength(2);
    });

    test('a failed export is reported', async () => {
        const { pressControl, services } = await openDocument('Uw pakket is er.');
        jest.spyOn(services.sharing, 'sharePdf').mockRejectedValue(new Error('No space left'));
        await pressControl('Share PDF');
        expect(screen.getByText('Couldn’t create the PDF. Try again.')).toBeTruthy();
    });
});

describe('states', () => {
    test('shows that the text is being read', async () => {
        const { capturePhoto, services } = await openCamera();
        services.translation.behaviors.recognize = 'hang';
        await capturePhoto('Ingang');
        expect(screen.getByText('Reading the text…')).toBeTruthy();
    });

    test('a failed job offers Retry', async () => {
        const { capturePhoto, pressControl, services } = await openCamera();
        services.translation.behaviors.recognize = 'fail';
        await capturePhoto('Ingang');
        delete services.translation.behaviors.recognize;
        await pressControl('Retry');
        expect(screen.getByText('[en] Ingang')).toBeTruthy();
    });

    test('a photo without text says so', async () => {
        await openPhoto();
        expect(screen.getByRole('heading', { name: 'No text found' })).toBeTruthy();
    });

    test('taking another photo discards the one without text', async () => {
        const { pressControl, getPathname, services } = await openPhoto();
        await pressControl('Take another photo');
        expect([getPathname(), getJobs(), services.files.listPaths()]).toEqual(['/camera', [], []]);
    });

    test('deleting a photo asks first and returns to the camera', async () => {
        const { pressControl, getPathname } = await openPhoto('Ingang');
        await pressControl('Delete');
        expect(screen.getByText('Delete this translation?')).toBeTruthy();
        await pressControl('Delete');
        expect([getPathname(), getJobs()]).toEqual(['/camera', []]);
    });

    test('a link to a deleted photo says that it is gone', async () => {
        await renderApp({ url: '/photo/unknown' });
        expect(screen.getByText('This photo is gone')).toBeTruthy();
    });
});
