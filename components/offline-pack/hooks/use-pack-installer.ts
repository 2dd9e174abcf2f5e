import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useOfflinePack } from '~/hooks/use-offline-pack';
import { useSettings } from '~/hooks/use-settings';
import { useWakeLock } from '~/hooks/use-wake-lock';
import type { PackManifest } from '~/modules/api/schemas/offline-pack';
import type { PackInstaller, PackState } from '~/modules/offline-pack/pack-installer';
import { showToast } from '~/modules/toast';

type PackInstallerView = PackState & Pick<PackInstaller, 'installPack' | 'pauseInstall' | 'cancelInstall' | 'deletePack'>;

/** The installer's state and operations. An outcome is also shown as a toast, because the user may have left the screen. */
export function usePackInstaller(): PackInstallerView {
    const { t } = useTranslation('pack');
    const { changeSettings } = useSettings();
    const pack = useOfflinePack();
    const state = useStore(pack.store);
    useWakeLock(state.progress !== undefined);

    async function installPack(manifest: PackManifest): Promise<void> {
        changeSettings({ hasOfferedPack: true });
        await pack.installPack(manifest);
        const { installed, error } = pack.store.getState();
        if (installed?.version === manifest.version) {
            showToast({ message: t('toast.installed') });
        } else if (error) {
            showToast({ message: t('toast.failed') });
        }
    }

    async function deletePack(): Promise<void> {
        await pack.deletePack();
        if (!pack.store.getState().installed) {
            showToast({ message: t('toast.deleted') });
        }
    }

    return { ...state, installPack, deletePack, pauseInstall: pack.pauseInstall, cancelInstall: pack.cancelInstall };
}
