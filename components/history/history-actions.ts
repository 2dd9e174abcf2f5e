import { router } from 'expo-router';
import { deleteTranslation } from '~/db/repositories/history.repository';
import { imageJobsCollection } from '~/db/repositories/image-jobs.repository';
import type { Translation } from '~/db/schemas/translation';
import { ignoreWriteError } from '~/db/storage-error';
import { i18n } from '~/i18n/i18n';
import { showToast } from '~/modules/toast';

/** Opens the item's photo if it has one, and otherwise its text on the Translate screen. */
export async function reopenTranslation({ id }: Translation): Promise<void> {
    const jobs = await imageJobsCollection.loadRecords().catch(() => []);
    const job = jobs.find(({ translationId }) => translationId === id);
    if (job) {
        router.navigate(`/photo/${job.id}`);
    } else {
        router.dismissTo({ pathname: '/', params: { translationId: id } });
    }
}

export async function deleteTranslationWithUndo({ id }: Translation): Promise<void> {
    const deletion = await deleteTranslation(id).catch(ignoreWriteError);
    if (deletion) {
        showToast({
            message: i18n.t('history:deleted'),
            action: { label: i18n.t('undo'), onPress: () => deletion.undo().catch(ignoreWriteError) },
            onExpire: deletion.finalize,
        });
    }
}
